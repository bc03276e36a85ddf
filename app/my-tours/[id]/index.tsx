import { TourEditorScreen } from '@/components/tourAuthoring/TourEditorScreen';

export default function OwnTourEditorRoute() {
  return <TourEditorScreen scope="own" />;
}
