import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ID } from '../../dev/emulators';
import { createStandIns } from '../../dev/server/standIns';
import { HOME_ZONE, Person } from '../../dev/stage/person';
import { Stage } from '../../dev/stage/stage';
import { range } from '../../domain/collections';
import type { TypedInput } from '../../domain/commands';
import type { Permission } from '../../domain/family/member';
import { paths } from '../../domain/paths';
import { deviceTokenId } from '../../domain/reminders/notification';
import { addDays } from '../../domain/time/days';
import { MINUTE, SECOND } from '../../domain/time/durations';
import { endOfDay } from '../../domain/time/zones';
import { negated } from '../../domain/wallet/amount';
import type { LedgerEntry } from '../../domain/wallet/wallet';
import { copiedScene } from './copiedScene';
import { eraseProject, newProjectId } from './emulatorProjects';
import { requireDeclaredIndexes } from './indexes';
import { storedIn } from './stored';

export type ChoreFields = Partial<TypedInput<'saveChore'>>;

/** A Monday morning in London, where the test households live. */
const MONDAY_MORNING = '2027-02-01T09:00:00Z';

function forThisFile(stage: Stage) {
  afterAll(async () => {
    await stage.close();
    await requireDeclaredIndexes(stage.projectId);
  });
  return stage;
}

/** For a file of server tests: a project of its own, as a job sees every household. */
export function privateStage({ keepsData = false } = {}) {
  const stage = forThisFile(new Stage(newProjectId()));
  stage.setTime(MONDAY_MORNING);
  beforeEach(async () => {
    if (keepsData) return;
    stage.setTime(MONDAY_MORNING);
    stage.server.gateways = createStandIns(stage.database);
    await eraseProject(stage.projectId);
  });
  return stage;
}

function onTheRealClock(stage: Stage) {
  beforeEach(async () => {
    stage.setTime(null);
    // "Today" must not change in the middle of a test.
    const untilMidnight = endOfDay(stage.today, HOME_ZONE).getTime() - Date.now();
    if (untilMidnight < MINUTE) await sleep(untilMidnight + SECOND);
  });
  return stage;
}

/** For tests with phones. Their data is in a project of its own, but a phone signs in only to one. */
export function phoneStage() {
  return onTheRealClock(forThisFile(new Stage(newProjectId(), PROJECT_ID)));
}

/** For tests whose phones go through the Functions emulator, with its triggers. */
export function sharedStage() {
  return onTheRealClock(forThisFile(new Stage()));
}

export const parentAndChild = copiedScene(async (stage, options) => {
  const jo = await stage.createHome(options);
  return { jo, sam: await jo.addChild('Sam') };
});

export const parentAndTwoChildren = copiedScene(async (stage, options) => {
  const family = await parentAndChild(stage, options);
  return { ...family, mia: await family.jo.addChild('Mia') };
});

export const familyOfFour = copiedScene(async (stage, options) => {
  const family = await parentAndTwoChildren(stage, options);
  return { ...family, alex: await family.jo.invite('parent', 'Alex') };
});

export async function linkedFamilies(stage: Stage) {
  const { jo, sam } = await parentAndChild(stage);
  const nana = await stage.createHome({ name: 'Nana’s', displayName: 'Nana' });
  return { jo, sam, nana, linkId: await jo.linkWith(nana) };
}

export async function fillWithChores(parent: Person, count: number) {
  const choreIds = [];
  for (const index of range(count))
    choreIds.push(
      await parent.saveChore([parent], {
        title: `Chore ${index + 1}`,
        dueDate: addDays(parent.stage.today, 3),
      }),
    );
  return choreIds;
}

/** Stores documents without going through the server, for scenes that would take too long that way. */
export async function writeAll(
  { database: { firestore } }: Stage,
  path: string,
  documents: { id: string }[],
) {
  for (let start = 0; start < documents.length; start += 500) {
    const batch = firestore.batch();
    for (const document of documents.slice(start, start + 500))
      batch.set(firestore.doc(`${path}/${document.id}`), document);
    await batch.commit();
  }
}

export function allow(parent: Person, member: Person, permission: Permission, granted = true) {
  return parent.send('setPermission', { memberId: member.id, permission, granted });
}

/** A second call corrects the same trip. With null, everyone is away. */
export function sendAway(parent: Person, member: Person | null, from: string, through: string) {
  return parent.send('saveTrip', {
    absenceId: 'trip',
    memberId: member?.id ?? null,
    from,
    through,
  });
}

/** Moves the clock on, and runs the chore jobs that would have run by then. */
export async function waitUntil(stage: Stage, time: string) {
  stage.setTime(time);
  await stage.runJob('extendSeries');
  await stage.runJob('markMissed');
}

/** Registers a phone, and returns its push token. */
export async function givePhone(
  { stage, id, householdId, deviceId }: Person,
  token = `phone-of-${id}`,
) {
  const device = {
    id: deviceTokenId(id, token),
    memberId: id,
    platform: 'ios',
    token,
    endpointId: token,
    deviceId,
  } as const;
  await stage.database.collection(paths.deviceTokens(householdId)).doc(device.id).set(device);
  return token;
}

/** Corrects the member's one entry that has these fields, in whole unless an amount is given. */
export async function correct(
  parent: Person,
  member: Person,
  fields: Partial<LedgerEntry>,
  amount?: string,
) {
  const [{ id, memberId, unit, ...entry }] = await storedIn(member, paths.ledger, {
    memberId: member.id,
    ...fields,
  });
  return parent.send('adjustWallet', {
    memberId,
    unit,
    amount: amount ?? negated(entry.amount, unit),
    reason: 'A mistake',
    correctsId: id,
  });
}

/** Each has its title as its id. */
export function stepsNamed(...titles: string[]) {
  return titles.map((title) => ({ id: title, title }));
}
