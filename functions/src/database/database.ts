import { setTimeout as sleep } from 'node:timers/promises';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import type { Path } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { SECOND } from '../../../domain/time/durations';
import { converter, matching, type Narrowing } from './documents';
import { pagesOf } from './pages';
import { Transaction, type Task } from './transaction';

/** A refusal whose transaction still commits, so that a wrong guess is counted. */
export class CountedRefusal extends Refusal {}

/** The app gives up after 15 seconds. What takes longer is a follow-up, and a job finishes it. */
const LONGEST_WAIT = 10 * SECOND;

async function runInTurn(tasks: Task[]): Promise<void> {
  for (const task of tasks) {
    // The change is made, so the caller must not be told that it failed.
    await task().catch((error: unknown) => logger.error('A task after a commit failed', error));
  }
}

export class Database {
  constructor(readonly firestore: Firestore) {}

  collection<Document>(path: Path<Document>): CollectionReference<Document> {
    return this.firestore.collection(path).withConverter(converter<Document>());
  }

  /** The collections of this name in all households. */
  everywhere<Document>(name: string): Query<Document> {
    return this.firestore.collectionGroup(name).withConverter(converter<Document>());
  }

  where<Document>(path: Path<Document>, fields: Partial<NoInfer<Document>>): Query<Document> {
    return matching<Document>(fields)(this.collection(path));
  }

  async get<Document>(path: Path<Document>, id: string): Promise<Document | null> {
    return (await this.collection(path).doc(id).get()).data() ?? null;
  }

  async list<Document>(
    path: Path<Document>,
    narrow: Narrowing<Document> = matching({}),
  ): Promise<Document[]> {
    const { docs } = await narrow(this.collection(path)).get();
    return docs.map((snapshot) => snapshot.data());
  }

  /** Each in a commit of its own, as a page of the largest documents is too much for one. */
  async deleteAll<Document>(query: Query<Document>): Promise<void> {
    for await (const page of pagesOf(query)) {
      const writer = this.firestore.bulkWriter();
      await Promise.all([...page.map(({ ref }) => writer.delete(ref)), writer.close()]);
    }
  }

  /** Deletes everything below a document, and leaves the document itself. */
  async deleteBelow(path: string, id: string): Promise<void> {
    for (const collection of await this.firestore.doc(`${path}/${id}`).listCollections()) {
      await this.firestore.recursiveDelete(collection);
    }
  }

  async transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const { outcome, transaction } = await this.firestore.runTransaction(async (inner) => {
      const transaction = new Transaction(this.firestore, inner);
      const outcome = await work(transaction).catch((error: unknown) => {
        if (error instanceof CountedRefusal) return error;
        throw error;
      });
      transaction.flushWrites();
      return { outcome, transaction };
    });
    if (outcome instanceof CountedRefusal) throw outcome;
    const tasks = transaction.tasksBeforeReply;
    if (tasks.length > 0)
      await Promise.race([runInTurn(tasks), sleep(LONGEST_WAIT, undefined, { ref: false })]);
    await runInTurn(transaction.tasksAfterCommit);
    return outcome;
  }
}
