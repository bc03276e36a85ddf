import { isDeepStrictEqual } from 'node:util';

import type pg from 'pg';

import { ApiError, createFieldError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import { LIMITS } from '../limits.js';
import {
  createMediaNotFoundError,
  updateMediaDescriptions,
  type LockedMedia,
} from '../media/attachments.js';
import type { User } from '../users/schemas.js';
import type { ProposalInput } from './schemas.js';
import { replaceTranslation, selectTranslation } from './translations.js';

type Description = ProposalInput['mediaDescriptions'][number];

interface MediaContext {
  user: User;
  placeId: string;
  language: Language;
  keepsTranslations: boolean;
}

/** Returns the description of `media` as a proposal in `language` shows and sends it. */
export function toProposalDescription(media: LockedMedia, language: Language): Description {
  return {
    id: media.id,
    caption: selectTranslation(media.caption, language),
    altText: selectTranslation(media.altText, language),
    credit: selectTranslation({ de: media.credit, en: media.creditEn }, language),
    year: media.year,
  };
}

function applyDescription(
  media: LockedMedia,
  { caption, altText, credit, ...description }: Description,
  { language, keepsTranslations }: MediaContext,
): LockedMedia {
  const translatedMedia = keepsTranslations ? media : undefined;
  return {
    ...media,
    ...description,
    caption: replaceTranslation(translatedMedia?.caption, language, caption),
    altText: replaceTranslation(translatedMedia?.altText, language, altText),
    ...(language === 'en' && media.creditEn !== null ? { creditEn: credit } : { credit }),
  };
}

function assertWithinImageLimit(mediaList: LockedMedia[]): void {
  if (mediaList.filter(({ kind }) => kind === 'image').length <= LIMITS.proposalMaxImages) return;
  throw createFieldError('mediaIds', `expected at most ${LIMITS.proposalMaxImages} pictures`);
}

/** Checks that `user` may attach `mediaList`, and stores `descriptions`. */
export async function prepareProposalMedia(
  transaction: pg.PoolClient,
  context: MediaContext,
  mediaList: LockedMedia[],
  descriptions: Description[],
): Promise<void> {
  const { user, placeId, language } = context;
  const isAttachable = ({ uploadedBy, placeIds }: LockedMedia) =>
    user.roles.includes('editor') || uploadedBy === user.id || placeIds.includes(placeId);
  const foreignMedia = mediaList.find((media) => !isAttachable(media));
  if (foreignMedia) throw createMediaNotFoundError(foreignMedia.id);
  assertWithinImageLimit(mediaList);

  for (const description of descriptions) {
    const media = mediaList.find(({ id }) => id === description.id);
    if (!media) throw createFieldError('mediaDescriptions', `${description.id} is not in mediaIds`);
    // A new caption for a file that is in use elsewhere would reach visitors without a review.
    if (media.isTopicCover || media.placeIds.some((id) => id !== placeId)) {
      if (isDeepStrictEqual(description, toProposalDescription(media, language))) continue;
      throw new ApiError('forbidden', `Media ${media.id} is in use, so its description is fixed`);
    }
    await updateMediaDescriptions(transaction, [applyDescription(media, description, context)]);
  }
}
