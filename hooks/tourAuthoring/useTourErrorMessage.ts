import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ApiError } from '@/services/api/ApiError';

const MESSAGE_KEYS = {
  too_few_stops: 'tourAuthoring.errors.tooFewStops',
  place_not_published: 'tourAuthoring.errors.hiddenStops',
  tour_limit_reached: 'tourAuthoring.errors.tourLimit',
  listed_tour_limit_reached: 'tourAuthoring.errors.listedTourLimit',
  publishing_barred: 'tourAuthoring.errors.banned',
  tour_taken_down: 'tourAuthoring.errors.takenDown',
  media_not_found: 'tourAuthoring.errors.audioMissing',
  payload_too_large: 'tourAuthoring.errors.tooMuchText',
} as const;

const hasMessageKey = (code: string): code is keyof typeof MESSAGE_KEYS => code in MESSAGE_KEYS;

export function useTourErrorMessage() {
  const { t } = useTranslation();
  const getGeneralMessage = useErrorMessage();

  /** Says by how much a curated tour of `durationMin` misses `limit`. */
  function getDurationMessage(durationMin: number, limit: number): string {
    const key =
      durationMin < limit ? 'tourAuthoring.errors.tooShort' : 'tourAuthoring.errors.tooLong';
    return t(key, { count: Math.abs(durationMin - limit), limit });
  }

  function getErrorMessage(error: unknown): string {
    if (!(error instanceof ApiError)) return getGeneralMessage(error);
    const { durationMin = 0, limit = 0 } = error.details ?? {};
    if (error.code === 'duration_out_of_range') return getDurationMessage(durationMin, limit);
    return hasMessageKey(error.code)
      ? t(MESSAGE_KEYS[error.code], { limit })
      : getGeneralMessage(error);
  }

  return { getDurationMessage, getErrorMessage };
}
