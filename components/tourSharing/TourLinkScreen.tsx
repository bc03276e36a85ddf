import { Redirect, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { TourCodeLinkScreen } from './TourCodeLinkScreen';

const TourIdSchema = v.pipe(v.string(), v.uuid());

/** The target of a universal or app link to a tour's page, which a curated tour has under its ID. */
export function TourLinkScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return v.is(TourIdSchema, code) ? <Redirect href={`/tours/${code}`} /> : <TourCodeLinkScreen />;
}
