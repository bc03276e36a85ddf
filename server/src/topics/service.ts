import type pg from 'pg';

import { recordChange, type NewChange } from '../changes/queries.js';
import type { ServiceContext } from '../context.js';
import {
  acquireAdvisoryLock,
  executeStatement,
  queryExists,
  runInTransaction,
} from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import type { SaveRequest } from '../http/mergeOmitted.js';
import { assertCurrentRevision } from '../http/revisions.js';
import { parseInput } from '../http/validation.js';
import {
  createMediaNotFoundError,
  lockMedia,
  updateMediaDescriptions,
} from '../media/attachments.js';
import { refreshTourRoutesAfterEdit } from '../tours/routeRefresh.js';
import {
  getAdminTopic,
  listAdminTopics,
  listTopicStatesForUpdate,
  type TopicState,
} from './adminQueries.js';
import type { AdminTopic, AdminTopicInput } from './adminSchemas.js';
import { topicInputSchema, type TopicInput } from './input.js';
import { reserveKey } from './keys.js';
import { upsertTopic } from './save.js';

interface TopicEdit extends SaveRequest<AdminTopicInput> {
  id: string;
  actorId: string;
}

/** Keys and sort indexes span all topics, including one that another request is creating. */
async function lockTopics(transaction: pg.PoolClient): Promise<TopicState[]> {
  await acquireAdvisoryLock(transaction, 'topics');
  return listTopicStatesForUpdate(transaction);
}

/** A key never changes, because spreadsheets and places refer to it. */
function assignKeys(id: string, input: AdminTopicInput, topics: TopicState[]): TopicInput {
  const stored = topics.find((topic) => topic.id === id);
  const categoryKeys = new Set([
    ...(stored?.categoryKeys ?? []),
    ...input.categories.flatMap(({ key }) => key ?? []),
  ]);
  const topic = {
    ...input,
    key: stored?.key ?? reserveKey(input.title, new Set(topics.map(({ key }) => key))),
    categories: input.categories.map((category) => ({
      ...category,
      key: category.key ?? reserveKey(category.name, categoryKeys),
    })),
  };
  return parseInput(topicInputSchema, topic, 'body');
}

async function lockCover(transaction: pg.PoolClient, mediaId: string) {
  const [media] = await lockMedia(transaction, [mediaId]);
  if (media?.kind !== 'image') throw createMediaNotFoundError(mediaId);
  return media;
}

function listActions(stored: TopicState | undefined, { status }: AdminTopicInput) {
  const actions: NewChange['action'][] = [stored ? 'updated' : 'created'];
  if (status !== (stored?.status ?? 'draft')) {
    actions.push(status === 'published' ? 'published' : 'unpublished');
  }
  return actions;
}

async function writeTopic(transaction: pg.PoolClient, edit: TopicEdit): Promise<void> {
  const { id, body, mergeBody, actorId } = edit;
  const topics = await lockTopics(transaction);
  const stored = topics.find((topic) => topic.id === id);
  if (stored?.lastMutationId === body.mutationId) return;
  if (stored) assertCurrentRevision(stored, body.revision);
  else if (body.revision !== 0) throw new ApiError('topic_not_found', `No topic has the id ${id}`);

  const storedTopic = stored && (await getAdminTopic(transaction, id));
  const coverId = body.cover?.id ?? storedTopic?.cover?.id;
  const cover = coverId ? await lockCover(transaction, coverId) : null;
  const input = mergeBody({ ...storedTopic, cover });
  if (input.cover) await updateMediaDescriptions(transaction, [input.cover]);
  await upsertTopic(transaction, {
    ...assignKeys(id, input, topics),
    id,
    coverMediaId: input.cover?.id ?? null,
    sortIndex: stored?.sortIndex ?? Math.max(-1, ...topics.map((topic) => topic.sortIndex)) + 1,
  });
  await executeStatement(transaction, 'UPDATE topics SET last_mutation_id = $2 WHERE id = $1', [
    id,
    input.mutationId,
  ]);
  for (const action of listActions(stored, input)) {
    await recordChange(transaction, { actorId, action, subjectType: 'topic', subjectId: id });
  }
}

export async function saveTopic(context: ServiceContext, edit: TopicEdit): Promise<AdminTopic> {
  const topic = await runInTransaction(context.pool, async (transaction) => {
    await writeTopic(transaction, edit);
    return getAdminTopic(transaction, edit.id);
  });
  // The topic's status decides whether tours show their stops at its places.
  await refreshTourRoutesAfterEdit(context);
  return topic;
}

/** Its curated tours stay, without a topic. Deleting a topic that does not exist succeeds. */
export function deleteTopic(pool: pg.Pool, id: string, actorId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const stored = (await lockTopics(transaction)).find((topic) => topic.id === id);
    if (!stored) return;
    // Waits for requests that assign a place or a tour to the topic.
    await executeStatement(
      transaction,
      'SELECT FROM topics JOIN categories ON topic_id = id WHERE id = $1 FOR UPDATE',
      [id],
    );
    if (await queryExists(transaction, 'SELECT FROM places WHERE topic_id = $1 LIMIT 1', [id])) {
      throw new ApiError('topic_in_use', `Topic ${stored.key} still has places`);
    }
    // A tour that a draft topic has hidden must not become visible.
    await executeStatement(
      transaction,
      `UPDATE tours
       SET topic_id = NULL, status = CASE $2 WHEN 'draft' THEN 'draft' ELSE status END,
         revision = revision + 1, updated_at = now()
       WHERE topic_id = $1`,
      [id, stored.status],
    );
    await executeStatement(transaction, 'DELETE FROM topics WHERE id = $1', [id]);
    await recordChange(transaction, {
      actorId,
      action: 'deleted',
      subjectType: 'topic',
      subjectId: id,
    });
  });
}

export function reorderTopics(
  pool: pg.Pool,
  topicIds: string[],
  actorId: string,
): Promise<AdminTopic[]> {
  return runInTransaction(pool, async (transaction) => {
    const topics = await lockTopics(transaction);
    if (topicIds.length !== topics.length || topics.some(({ id }) => !topicIds.includes(id))) {
      throw new ApiError(
        'revision_conflict',
        `topicIds must name each of the ${topics.length} stored topics once`,
      );
    }
    // The order is no part of a topic's form, so the revision stays. An import must still keep it.
    const movedCount = await executeStatement(
      transaction,
      `UPDATE topics
       SET sort_index = array_position($1::uuid[], id) - 1, imported_revision = NULL,
         updated_at = now()
       WHERE sort_index <> array_position($1::uuid[], id) - 1`,
      [topicIds],
    );
    if (movedCount > 0) {
      await recordChange(transaction, {
        actorId,
        action: 'reordered',
        subjectType: 'topic',
        subjectId: null,
      });
    }
    return listAdminTopics(transaction);
  });
}
