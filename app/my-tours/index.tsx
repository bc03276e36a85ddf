import { TourListScreen } from '@/components/tourAuthoring/TourListScreen';

export default function OwnTourListRoute() {
  return <TourListScreen scope="own" />;
}
