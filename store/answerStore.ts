import * as v from 'valibot';

import type { KeyValueAdapter } from '@/adapters/types';
import type { TourAnswers } from '@/utils/answers/tourAnswers';

import { createPersistedStore } from './createPersistedStore';
import { defineFormat, defineMapFormat } from './storage/storageFormat';

const TourAnswersSchema = v.looseObject({
  tourTitle: v.string(),
  answers: v.array(
    v.looseObject({
      stopId: v.string(),
      placeTitle: v.string(),
      question: v.string(),
      text: v.string(),
    }),
  ),
});

/** Pupils' answers. No request ever carries them. */
export function createAnswerStore(storage: KeyValueAdapter) {
  return createPersistedStore<{ answersByTourId: Record<string, TourAnswers> }>({
    name: 'answers',
    storage,
    format: defineMapFormat('answersByTourId', defineFormat<TourAnswers>(TourAnswersSchema)),
    initialState: { answersByTourId: {} },
  });
}
