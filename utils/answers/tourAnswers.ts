import type { TFunction } from 'i18next';

import type { Tour, TourStop } from '@/types/api';

/** Holds the question as it was answered, so that it stays readable after an edit of the tour. */
export interface StopAnswer {
  stopId: string;
  placeTitle: string;
  question: string;
  text: string;
}

export interface TourAnswers {
  tourTitle: string;
  /** In the order of the tour's stops when the latest one was written. */
  answers: StopAnswer[];
}

export const hasText = ({ text }: StopAnswer) => text.trim() !== '';

/** The current question of `stop` with the stored text. Null for a stop without a question. */
export function getStopAnswer(stop: TourStop, answers: StopAnswer[]): StopAnswer | null {
  if (!stop.question) return null;
  const text = answers.find(({ stopId }) => stopId === stop.id)?.text ?? '';
  return { stopId: stop.id, placeTitle: stop.place.title, question: stop.question, text };
}

/** Lists `answers` and the open questions in the order of `stops`, then those of removed stops. */
export function mergeAnswers(stops: Tour['stops'], answers: StopAnswer[]): StopAnswer[] {
  const currentAnswers = stops.flatMap(
    (stop) => answers.find(({ stopId }) => stopId === stop.id) ?? getStopAnswer(stop, []) ?? [],
  );
  return [...new Set([...currentAnswers, ...answers])];
}

export function formatAnswers(t: TFunction, tourTitle: string, answers: StopAnswer[]): string {
  const paragraphs = answers.map(
    ({ placeTitle, question, text }) =>
      `${placeTitle}\n${question}\n→ ${text.trim() || t('answers.unanswered')}`,
  );
  return [t('answers.shareHeading', { title: tourTitle }), ...paragraphs].join('\n\n');
}
