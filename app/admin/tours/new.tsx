import { NewTourScreen } from '@/components/tourEditor/NewTourScreen';

export default function NewCuratedTourRoute() {
  return <NewTourScreen scope="curated" />;
}
