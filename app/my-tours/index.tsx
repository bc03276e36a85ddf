import { TourListScreen } from '@/components/tourEditor/TourListScreen';

export default function OwnTourListRoute() {
  return <TourListScreen scope="own" />;
}
