import { TourEditorScreen } from '@/components/tourAuthoring/TourEditorScreen';

export default function CuratedTourEditorRoute() {
  return <TourEditorScreen scope="curated" />;
}
