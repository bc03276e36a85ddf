import { StopPickerScreen } from '@/components/tourEditor/StopPickerScreen';

export default function CuratedStopPickerRoute() {
  return <StopPickerScreen scope="curated" />;
}
