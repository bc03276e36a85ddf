import { TourEditorScreen } from '@/components/tourEditor/TourEditorScreen';

export default function CuratedTourEditorRoute() {
  return <TourEditorScreen scope="curated" />;
}
