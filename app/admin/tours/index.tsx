import { TourListScreen } from '@/components/tourAuthoring/TourListScreen';

export default function CuratedTourListRoute() {
  return <TourListScreen scope="curated" />;
}
