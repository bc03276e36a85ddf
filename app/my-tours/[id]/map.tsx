import { StopPickerScreen } from '@/components/tourEditor/StopPickerScreen';

export default function OwnStopPickerRoute() {
  return <StopPickerScreen scope="own" />;
}
