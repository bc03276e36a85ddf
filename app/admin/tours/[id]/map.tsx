import { StopPickerScreen } from '@/components/tourAuthoring/StopPickerScreen';

export default function CuratedStopPickerRoute() {
  return <StopPickerScreen scope="curated" />;
}
