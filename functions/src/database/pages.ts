import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 200;

export async function* pagesOf<Document>(
  query: Query<Document>,
): AsyncGenerator<QueryDocumentSnapshot<Document>[]> {
  let next = query;
  for (;;) {
    const { docs } = await next.limit(PAGE_SIZE).get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    next = query.startAfter(docs.at(-1));
  }
}
