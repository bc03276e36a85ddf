import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { Tour } from '@/types/api';
import { mergeAnswers, type StopAnswer } from '@/utils/answers/tourAnswers';

import { useHasWriteError } from '../useHasWriteError';

/** A tour that is not on the phone, or was withdrawn, has no `stops`. */
export type AnsweredTour = Pick<Tour, 'id' | 'title' | 'stops'>;

const NO_ANSWERS: StopAnswer[] = [];

export function useAnsweredTours(): AnsweredTour[] {
  const answersByTourId = useStore(useServices().answerStore, (state) => state.answersByTourId);
  return Object.entries(answersByTourId).map(([id, { tourTitle }]) => ({
    id,
    title: tourTitle,
    stops: [],
  }));
}

export function useAnswers(tour: AnsweredTour) {
  const { answerStore } = useServices();
  const answers = useStore(
    answerStore,
    ({ answersByTourId }) => answersByTourId[tour.id]?.answers ?? NO_ANSWERS,
  );
  const hasWriteError = useHasWriteError(answerStore);

  function storeAnswers(nextAnswers: StopAnswer[]): void {
    const answersByTourId = { ...answerStore.getState().answersByTourId };
    if (nextAnswers.length === 0) delete answersByTourId[tour.id];
    else answersByTourId[tour.id] = { tourTitle: tour.title, answers: nextAnswers };
    answerStore.setState({ answersByTourId });
  }

  function saveAnswer(answer: StopAnswer): void {
    const isStored = answers.some(({ stopId }) => stopId === answer.stopId);
    const nextAnswers = isStored
      ? answers.map((other) => (other.stopId === answer.stopId ? answer : other))
      : [...answers, answer];
    storeAnswers(mergeAnswers(tour.stops, nextAnswers).filter(({ text }) => text !== ''));
  }

  async function deleteAnswers(): Promise<void> {
    storeAnswers([]);
    await answerStore.eraseFromQuarantine(tour.id);
  }

  return { answers, hasWriteError, saveAnswer, deleteAnswers };
}
