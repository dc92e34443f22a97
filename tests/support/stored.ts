import { Person } from '../../dev/stage/person';
import { Stage } from '../../dev/stage/stage';
import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { sortBy } from '../../domain/collections';
import { inListOrder } from '../../domain/lists/position';
import { paths, type Path } from '../../domain/paths';
import type { Unit } from '../../domain/wallet/amount';
import { emptyWallet } from '../../domain/wallet/wallet';
import { matching } from '../../functions/src/database/documents';

// What the database holds, for assertions.

export function storedIn<Document>(
  { stage, householdId }: Person,
  path: (householdId: string) => Path<Document>,
  fields: Partial<Document> = {},
) {
  return stage.database.list(path(householdId), matching<Document>(fields));
}

export async function householdOf({ stage, householdId }: Person) {
  return (await stage.database.get(paths.households, householdId))!;
}

export async function memberOf({ stage, householdId, id }: Person) {
  return (await stage.database.get(paths.members(householdId), id))!;
}

export async function choreOf({ stage, householdId }: Person, choreId: string) {
  return (await stage.database.get(paths.chores(householdId), choreId))!;
}

export async function occurrenceOf(person: Person, choreId: string, day?: string) {
  return (await person.stage.database.get(
    paths.occurrences(person.householdId),
    person.occurrence(choreId, day).occurrenceId,
  ))!;
}

export async function occurrencesOf(person: Person, choreId: string) {
  return sortBy(await storedIn(person, paths.occurrences, { choreId }), ({ dueDate }) => dueDate);
}

export async function balanceOf({ stage, householdId, id }: Person, unit: Unit = 'money') {
  return ((await stage.database.get(paths.wallets(householdId), id)) ?? emptyWallet(id))[unit];
}

/** Such as `reward 1.00`, in alphabetical order. */
export async function ledgerOf(person: Person) {
  return (await storedIn(person, paths.ledger, { memberId: person.id }))
    .map(({ kind, amount }) => `${kind} ${amount}`)
    .sort();
}

export async function itemsOf({ stage, householdId }: Person, listId: string) {
  return inListOrder(await stage.database.list(paths.items(householdId, listId)));
}

export async function messagesOf({ stage, householdId }: Person, groupId = FAMILY_CHAT_ID) {
  return (await stage.database.list(paths.messages(householdId, groupId))).map(({ text }) => text);
}

export async function pushesTo({ stage, id }: Person, token = `phone-of-${id}`) {
  return (await stage.inbox()).pushes
    .filter((push) => push.token === token)
    .map(({ title, body }) => `${title} / ${body}`);
}

export async function codeMailedTo(stage: Stage, email: string) {
  const mail = (await stage.inbox()).mail.findLast(({ to }) => to === email);
  return /\d{6}/.exec(mail!.text)![0];
}
