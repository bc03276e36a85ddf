import { StopPickerScreen } from '@/components/tourAuthoring/StopPickerScreen';

export default function OwnStopPickerRoute() {
  return <StopPickerScreen scope="own" />;
}
