import { TourListScreen } from '@/components/tourEditor/TourListScreen';

export default function CuratedTourListRoute() {
  return <TourListScreen scope="curated" />;
}
