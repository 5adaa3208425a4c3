import { count } from '../db/rows.js';

export const EVENT_COUNTER = 'event';
const EVENTS_PER_ANSWER = 100;

export async function recordEvent(tx, event) {
  const { [EVENT_COUNTER]: id } = await count(tx, { [EVENT_COUNTER]: 1 });
  await tx.db
    .insertInto('events')
    .values({ ...event, id, revision: tx.stamp('events') })
    .execute();
}

export const eventsAfter = (db, userId, afterId) =>
  db
    .selectFrom('events')
    .select(['id', 'orderId', 'status', 'topic', 'title', 'message', 'createdAt'])
    .where('userId', '=', userId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(EVENTS_PER_ANSWER)
    .execute();
