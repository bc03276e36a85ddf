import { NewTourScreen } from '@/components/tourEditor/NewTourScreen';

export default function NewOwnTourRoute() {
  return <NewTourScreen scope="own" />;
}
