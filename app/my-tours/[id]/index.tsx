import { TourEditorScreen } from '@/components/tourEditor/TourEditorScreen';

export default function OwnTourEditorRoute() {
  return <TourEditorScreen scope="own" />;
}
