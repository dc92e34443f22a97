import { randomUUID } from 'node:crypto';
import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { Person } from '../../../dev/stage/person';
import type { CommandDraft, CommandName, CommandResult } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import type { SignIn } from '../../../functions/src/core/scope';
import { runCommand } from '../../../functions/src/dispatch/runCommand';
import { exportHistory } from '../../../functions/src/export/exportHistory';
import { outcomeOf } from '../outcomes';
import { rulesAllow, type Client } from '../rules';
import { actAs } from '../signIns';
import { storedIn } from '../stored';

export async function succeeds(work: Promise<unknown>) {
  return (await outcomeOf(work)) === 'done';
}

/** Each list and chat has readers of its own. Elsewhere one document stands for its collection. */
async function samplesOf(collection: CollectionReference) {
  const documents = await collection.listDocuments();
  return ['lists', 'chatGroups'].includes(collection.id) ? documents : documents.slice(0, 1);
}

async function pathsFrom(document: DocumentReference): Promise<string[]> {
  const collections = await document.listCollections();
  const children = (await Promise.all(collections.map(samplesOf))).flat();
  return [document.path, ...(await Promise.all(children.map(pathsFrom))).flat()];
}

/** Every way to read, change or hear from the owner's household. */
export class Doors {
  private readonly clients = new Map<SignIn, Client>();

  constructor(
    private readonly rules: RulesTestEnvironment,
    private readonly owner: Person,
  ) {}

  /** Firestore behind the real rules, with this sign-in's claims. */
  clientOf(signIn: SignIn) {
    const { uid, ...all } = signIn;
    const claims = Object.fromEntries(Object.entries(all).filter(([, value]) => value !== null));
    const client =
      this.clients.get(signIn) ?? this.rules.authenticatedContext(uid, claims).firestore();
    this.clients.set(signIn, client);
    return client;
  }

  send<Name extends CommandName>(
    signIn: SignIn,
    name: Name,
    input: CommandDraft<Name>,
    householdId = this.owner.householdId,
  ) {
    const command = { name, input, householdId, clientId: randomUUID() };
    return runCommand(this.owner.stage.run, command, signIn) as Promise<CommandResult<Name>>;
  }

  reads(signIn: SignIn, path: string) {
    return rulesAllow(this.clientOf(signIn).doc(path).get({ source: 'server' }));
  }

  marksRead(signIn: SignIn, groupId: string) {
    const markers = this.clientOf(signIn).collection(
      paths.readMarkers(this.owner.householdId, groupId),
    );
    return rulesAllow(markers.doc(signIn.uid).set({ id: signIn.uid, readThrough: new Date(0) }));
  }

  addsItemFrom(otherHouseholdId: string, signIn: SignIn, listId: string) {
    const item = {
      listId,
      listHouseholdId: this.owner.householdId,
      itemId: randomUUID(),
      text: 'Tea',
    };
    return succeeds(this.send(signIn, 'addListItem', item, otherHouseholdId));
  }

  /** Tries each sign-in on every collection and through the handlers, and names what worked. */
  async openTo(signIns: SignIn[], otherHouseholdId: string) {
    const { stage, householdId } = this.owner;
    const [documents, lists, chats] = await Promise.all([
      pathsFrom(stage.database.firestore.collection(paths.households).doc(householdId)),
      storedIn(this.owner, paths.lists),
      storedIn(this.owner, paths.chatGroups),
    ]);

    const open: string[] = [];
    for (const signIn of signIns) {
      const note = async (what: string, worked: Promise<boolean>) => {
        if (await worked) open.push(`${JSON.stringify(signIn)} ${what}`);
      };
      await Promise.all(documents.map((path) => note(`reads ${path}`, this.reads(signIn, path))));
      for (const { id } of chats) await note(`writes in chat ${id}`, this.marksRead(signIn, id));
      for (const { id } of lists)
        await note(`adds to list ${id}`, this.addsItemFrom(otherHouseholdId, signIn, id));
      await note('sends commands', this.acts(signIn));
      await note(
        'exports',
        succeeds(exportHistory(stage.run, { householdId, kind: 'ledger' }, signIn)),
      );
    }
    return open;
  }

  async acts(signIn: SignIn) {
    return (await actAs(signIn, this.owner)) === 'done';
  }

  /** The push tokens that are sent something when the owner writes in each of their chats. */
  async tokensThatHear() {
    const { stage, id: ownerId } = this.owner;
    const earlier = (await stage.inbox()).pushes.length;
    for (const { id, memberIds } of await storedIn(this.owner, paths.chatGroups)) {
      if (memberIds.includes(ownerId)) await this.owner.say('Dinner is ready', id);
    }
    return (await stage.inbox()).pushes.slice(earlier).map(({ token }) => token);
  }
}
