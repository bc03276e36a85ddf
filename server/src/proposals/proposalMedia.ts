import type pg from 'pg';

import { ApiError, createFieldError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import { LIMITS } from '../limits.js';
import {
  createMediaNotFoundError,
  lockMedia,
  updateMediaDescriptions,
  type LockedMedia,
} from '../media/attachments.js';
import type { User } from '../users/schemas.js';
import type { ProposalInput } from './schemas.js';
import { replaceTranslation } from './translations.js';

type Description = ProposalInput['mediaDescriptions'][number];

interface MediaContext {
  user: User;
  placeId: string;
  language: Language;
  keepsTranslations: boolean;
}

function isUnchanged(
  media: LockedMedia,
  { caption, credit, year }: Description,
  language: Language,
) {
  const storedCaption = media.caption[language] ?? media.caption.de ?? media.caption.en;
  return caption === storedCaption && credit === media.credit && year === media.year;
}

function assertWithinImageLimit(mediaList: LockedMedia[]): void {
  if (mediaList.filter(({ kind }) => kind === 'image').length <= LIMITS.proposalMaxImages) return;
  throw createFieldError('mediaIds', `expected at most ${LIMITS.proposalMaxImages} pictures`);
}

/** Checks that `user` may attach the proposal's files, and stores their descriptions. */
export async function prepareProposalMedia(
  transaction: pg.PoolClient,
  { user, placeId, language, keepsTranslations }: MediaContext,
  { mediaIds, mediaDescriptions }: ProposalInput,
): Promise<void> {
  const mediaList = await lockMedia(transaction, mediaIds);
  const isAttachable = ({ uploadedBy, placeIds }: LockedMedia) =>
    user.roles.includes('editor') || uploadedBy === user.id || placeIds.includes(placeId);
  const foreignMedia = mediaList.find((media) => !isAttachable(media));
  if (foreignMedia) throw createMediaNotFoundError(foreignMedia.id);
  assertWithinImageLimit(mediaList);

  for (const description of mediaDescriptions) {
    const media = mediaList.find(({ id }) => id === description.id);
    if (!media) throw createFieldError('mediaDescriptions', `${description.id} is not in mediaIds`);
    // A new caption for a file that is in use elsewhere would reach visitors without a review.
    if (media.isTopicCover || media.placeIds.some((id) => id !== placeId)) {
      if (isUnchanged(media, description, language)) continue;
      throw new ApiError('forbidden', `Media ${media.id} is in use, so its description is fixed`);
    }
    const keptCaption = keepsTranslations ? media.caption : undefined;
    const caption = replaceTranslation(keptCaption, language, description.caption);
    await updateMediaDescriptions(transaction, [{ ...description, caption }]);
  }
}
