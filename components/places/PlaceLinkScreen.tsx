import { Redirect, useLocalSearchParams } from 'expo-router';

/** The target of a universal or app link to a place's page. */
export function PlaceLinkScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Redirect href={{ pathname: '/places/[id]', params: { id } }} />;
}
