import { NewTourScreen } from '@/components/tourAuthoring/NewTourScreen';

export default function NewOwnTourRoute() {
  return <NewTourScreen scope="own" />;
}
