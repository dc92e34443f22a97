import isEqual from 'fast-deep-equal';
import { Firestore, type DocumentReference } from 'firebase-admin/firestore';
import type { Person } from '../../../dev/stage/person';
import { paths, type Identified, type Path } from '../../../domain/paths';
import type { Database } from '../../../functions/src/database/database';
import { converter } from '../../../functions/src/database/documents';

function watchWrites(firestore: Firestore, note: (written: DocumentReference) => void) {
  firestore.runTransaction = (work) =>
    Firestore.prototype.runTransaction.call(firestore, (transaction) => {
      for (const method of ['set', 'update', 'delete'] as const) {
        const write: any = transaction[method].bind(transaction);
        transaction[method] = (reference: DocumentReference<any, any>, ...rest: unknown[]) => {
          note(reference);
          return write(reference, ...rest);
        };
      }
      return work(transaction);
    }) as any;
}

class MirroredCollection<Document extends Identified> {
  private readonly documents = new Map<string, Document>();
  /** What the latest command or job wrote over. */
  readonly overwritten = new Map<string, Document | undefined>();

  constructor(readonly path: Path<Document>) {}

  get(id: string) {
    return this.documents.get(id)!;
  }

  all() {
    return [...this.documents.values()];
  }

  /** Those that the latest command or job wrote. */
  changed() {
    return [...this.overwritten.keys()].flatMap((id) => this.documents.get(id) ?? []);
  }

  /** As the latest command or job found it. */
  before(id: string) {
    return this.overwritten.has(id) ? this.overwritten.get(id) : this.get(id);
  }

  store(id: string, document: Document | undefined) {
    this.overwritten.set(id, this.documents.get(id));
    if (document) this.documents.set(id, document);
    else this.documents.delete(id);
  }
}

/**
 * What the database holds of one new household. The emulator scans for every query, so this reads
 * back by id whatever the server has written.
 */
export class Mirror {
  readonly chores;
  readonly occurrences;
  readonly wallets;
  readonly ledger;
  readonly requests;
  private readonly collections = new Map<string, MirroredCollection<any>>();
  private readonly written = new Map<string, DocumentReference>();
  private readonly database: Database;

  constructor({ stage, householdId }: Person) {
    this.chores = this.follow(paths.chores(householdId));
    this.occurrences = this.follow(paths.occurrences(householdId));
    this.wallets = this.follow(paths.wallets(householdId));
    this.ledger = this.follow(paths.ledger(householdId));
    this.requests = this.follow(paths.spendRequests(householdId));
    this.database = stage.database;
    watchWrites(stage.database.firestore, (one) => this.written.set(one.path, one));
  }

  /** Says whether anything more than a receipt was written since the last call. */
  async catchUp() {
    const written = [...this.written.values()];
    this.written.clear();
    for (const { overwritten } of this.collections.values()) overwritten.clear();

    const followed = written
      .filter(({ parent }) => this.collections.has(parent.path))
      .map((reference) => reference.withConverter(converter()));
    const snapshots = followed.length > 0 ? await this.database.firestore.getAll(...followed) : [];
    for (const snapshot of snapshots)
      this.collections.get(snapshot.ref.parent.path)!.store(snapshot.id, snapshot.data());
    return written.some(({ parent }) => parent.id !== 'receipts');
  }

  /** Reads everything, in case a write has passed it by. */
  async matchesDatabase() {
    for (const collection of this.collections.values()) {
      const stored = await this.database.list(collection.path);
      const isSame =
        stored.length === collection.all().length &&
        stored.every((document) => isEqual(document, collection.get(document.id)));
      if (!isSame) return false;
    }
    return true;
  }

  private follow<Document extends Identified>(path: Path<Document>) {
    const collection = new MirroredCollection(path);
    this.collections.set(path, collection);
    return collection;
  }
}
