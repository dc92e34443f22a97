import { Person } from '../../dev/stage/person';
import { Stage } from '../../dev/stage/stage';
import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { isStillToDo } from '../../domain/chores/lookups';
import type { Occurrence } from '../../domain/chores/occurrence';
import { range, sortBy } from '../../domain/collections';
import { inListOrder } from '../../domain/lists/position';
import { paths, type Path } from '../../domain/paths';
import { addDays } from '../../domain/time/days';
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

/** Those that a screen can show, so none that is withdrawn. */
export async function occurrencesOf(person: Person, choreId: string) {
  const stored = await storedIn(person, paths.occurrences, { choreId });
  return sortBy(
    stored.filter(({ status }) => status !== 'withdrawn'),
    ({ dueDate }) => dueDate,
  );
}

async function namesIn(person: Person) {
  const members = await storedIn(person, paths.members);
  return Object.fromEntries(members.map(({ id, displayName }) => [id, displayName]));
}

async function inWords(person: Person, occurrences: Occurrence[]) {
  const names = await namesIn(person);
  return occurrences
    .map(({ dueDate, assigneeId, status }) => `${dueDate} ${names[assigneeId]} ${status}`)
    .sort();
}

/** A chore's occurrences, or its first few, such as `2027-02-01 Sam open`. */
export async function diaryOf(person: Person, choreId: string, count?: number) {
  return (await inWords(person, await occurrencesOf(person, choreId))).slice(0, count);
}

/** What a parent's Today lists under Still to do, worded as `diaryOf` does. */
export async function stillToDoIn(parent: Person) {
  const stored = await storedIn(parent, paths.occurrences);
  return inWords(
    parent,
    stored.filter((one) => isStillToDo(one, parent.stage.today)),
  );
}

/** The initial of whoever has each of the first days from 1 February, or a dash. */
export async function rotaOf(parent: Person, choreId: string, days = 6) {
  const [occurrences, names] = await Promise.all([occurrencesOf(parent, choreId), namesIn(parent)]);
  const initialsOn = (day: string) =>
    occurrences
      .filter(({ dueDate, status }) => dueDate === day && status !== 'skipped')
      .map(({ assigneeId }) => names[assigneeId][0]);
  return range(days)
    .map((index) => initialsOn(addDays('2027-02-01', index)).sort().join('') || '-')
    .join(' ');
}

export async function walletOf({ stage, householdId, id }: Person) {
  return { ...emptyWallet(id), ...(await stage.database.get(paths.wallets(householdId), id)) };
}

export async function balanceOf(person: Person, unit: Unit = 'money') {
  return (await walletOf(person))[unit];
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

/** Oldest first, such as `Bike 12.00`. */
export async function savingsOf(child: Person) {
  return (await walletOf(child)).goals.map(({ title, saved }) => `${title} ${saved}`);
}
