import type { Query } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { groupBy } from '../../../domain/collections';
import { pagesOf } from '../database/pages';

const GROUPS_AT_ONCE = 10;

/**
 * Works page by page, a group of documents at a time. A group that fails stops no other. Its work
 * is still due on the next run, and this run ends in an error.
 */
export async function forEachGroup<Document>(
  pages: AsyncIterable<Document[]> | Document[][],
  keyOf: (document: Document) => string,
  work: (key: string, documents: Document[]) => Promise<void>,
): Promise<void> {
  const limit = pLimit(GROUPS_AT_ONCE);
  const failures: unknown[] = [];
  for await (const page of pages) {
    await Promise.all(
      [...groupBy(page, keyOf)].map(([key, documents]) =>
        limit(work, key, documents).catch((error: unknown) => failures.push(error)),
      ),
    );
  }
  if (failures.length > 0)
    throw new AggregateError(failures, `${failures.length} pieces of work failed`);
}

/** Households go side by side, and one household's documents in turn, so as not to share locks. */
export function forEachDue<Document extends { id: string; householdId?: string }>(
  query: Query<Document>,
  work: (document: Document) => Promise<void>,
  afterPage?: (lastId: string) => Promise<unknown>,
): Promise<void> {
  async function* pages(): AsyncGenerator<Document[]> {
    for await (const page of pagesOf(query)) {
      yield page.map((snapshot) => snapshot.data());
      for (const { id } of page.slice(-1)) await afterPage?.(id);
    }
  }
  return forEachGroup(
    pages(),
    ({ householdId, id }) => householdId ?? id,
    async (_key, documents) => {
      for (const document of documents) await work(document);
    },
  );
}
