import { NewTourScreen } from '@/components/tourAuthoring/NewTourScreen';

export default function NewCuratedTourRoute() {
  return <NewTourScreen scope="curated" />;
}
