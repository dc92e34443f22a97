import { CHILD_PIN, Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import type { CommandName } from '../../domain/commands';
import { paths } from '../../domain/paths';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { forgetPhone, signOutElsewhere } from '../../functions/src/accounts/signingOut';
import { exportHistory } from '../../functions/src/export/exportHistory';
import { joinHousehold } from '../../functions/src/family/admission';
import { openBoard, pairBoard } from '../../functions/src/family/boards';
import { switchProfile } from '../../functions/src/family/switchProfile';
import { getCharts } from '../../functions/src/premium/getCharts';
import { verifyPurchase } from '../../functions/src/premium/verifyPurchase';
import { Board } from '../support/board';
import { everyCommand } from '../support/everyCommand';
import { tracesOf } from '../support/livedInHome';
import { outcomeOf } from '../support/outcomes';
import {
  familyOfFour,
  givePhone,
  linkedFamilies,
  parentAndChild,
  privateStage,
  waitUntil,
} from '../support/scenes';
import { ledgerOf, occurrenceOf, storedIn } from '../support/stored';

const stage = privateStage();

/** Alex has put Sam and Jo on a board, and not Mia. */
async function withBoard() {
  const family = await familyOfFour(stage);
  const { jo, alex, sam, mia } = family;
  const choreId = await jo.saveChore([sam, mia, jo], { repeat: 'daily' });
  const board = await Board.open(alex, [sam, jo], 'tablet');
  const tickFor = (person: Person) =>
    outcomeOf(board.send('tickChore', person.occurrence(choreId, '2027-02-01')));
  return { ...family, board, choreId, tickFor };
}

test('a board’s tick pays the child whose chore it is', async () => {
  const { sam, tickFor } = await withBoard();
  await tickFor(sam);
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('it cannot tick for someone who is not on it, nor do their work in another’s name', async () => {
  const { board, sam, mia, choreId, tickFor } = await withBoard();
  expect(await tickFor(mia)).toBe('notOnBoard');
  expect(
    await outcomeOf(board.send('tickChore', { ...mia.occurrence(choreId), doneBy: sam.id })),
  ).toBe('notPermitted');
});

test('a late tick for a parent waits for approval, as a child’s would', async () => {
  const { jo, choreId, tickFor } = await withBoard();
  await waitUntil(stage, '2027-02-03T09:00Z');
  await tickFor(jo);
  expect((await occurrenceOf(jo, choreId, '2027-02-01')).status).toBe('submitted');
});

test('of all commands, it can only tick, step, take back and add an item, even with the owner on it', async () => {
  const { jo, sam, board } = await withBoard();
  const outcomes: Record<string, string> = {};
  for (const [name, { input }] of Object.entries(await everyCommand(jo, sam))) {
    const outcome = await outcomeOf(board.send(name as CommandName, input));
    if (outcome !== 'notPermitted') outcomes[name] = outcome;
  }
  expect(outcomes).toEqual({
    tickChore: 'done',
    tickStep: 'done',
    takeBackTick: 'done',
    addListItem: 'done',
  });
});

test.each(['task', 'wish'] as const)('it cannot add to a %s list', async (type) => {
  const { jo, board } = await withBoard();
  const item = { listId: await jo.saveList({ type }), itemId: 'pony', text: 'Pony' };
  expect(await outcomeOf(board.send('addListItem', item))).toBe('notPermitted');
});

test('it cannot add to a linked family’s shopping list', async () => {
  const { jo, sam, nana, linkId } = await linkedFamilies(stage);
  const board = await Board.open(jo, [sam]);
  const listId = await nana.saveList({ listId: await jo.saveList(), sharedWithLinkId: linkId });
  const item = { listId, listHouseholdId: nana.householdId, itemId: 'jam', text: 'Jam' };
  expect(await outcomeOf(board.send('addListItem', item))).toBe('notPermitted');
});

test.each([
  ['openBoard', openBoard, 'notMember'],
  ['getCharts', getCharts, 'notMember'],
  ['exportHistory', exportHistory, 'notMember'],
  ['verifyPurchase', verifyPurchase, 'notMember'],
  ['joinHousehold', joinHousehold, 'notPermitted'],
  ['signOutElsewhere', signOutElsewhere, 'notPermitted'],
  ['deleteAccount', deleteAccount, 'notPermitted'],
])('it cannot call %s', async (_name, answer, reason) => {
  const { board, sam } = await withBoard();
  await stage.server.auth.createUser({ uid: board.id });
  const data = {
    memberIds: [sam.id],
    kind: 'ledger',
    platform: 'ios',
    receipt: 'any',
    code: 'ABCDEFGH',
    displayName: 'Board',
    householdIdsToDelete: [],
  };
  expect(await outcomeOf(board.call<unknown>(answer, data))).toBe(reason);
});

test('a child cannot open one', async () => {
  const { sam } = await parentAndChild(stage);
  expect(await outcomeOf(Board.open(sam, [sam]))).toBe('notPermitted');
});

test('the device gets the parent’s pushes no longer', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await Board.open(jo, [sam], await givePhone(jo, 'tablet'));
  expect(await storedIn(jo, paths.deviceTokens)).toEqual([]);
});

test('opened again on the same device, it keeps its uid and ends the earlier sign-in', async () => {
  const { jo, sam, board, tickFor } = await withBoard();
  expect((await Board.open(jo, [sam], 'tablet')).id).toBe(board.id);
  expect(await tickFor(sam)).toBe('signInEnded');
});

test('an eleventh is refused', async () => {
  const { jo, sam } = await parentAndChild(stage);
  for (const index of range(10)) await Board.open(jo, [sam], `tablet-${index}`);
  expect(await outcomeOf(Board.open(jo, [sam]))).toBe('boardLimit');
});

type Scene = Awaited<ReturnType<typeof withBoard>>;

test.each<[string, (scene: Scene) => Promise<unknown>]>([
  [
    'the other parent signs it out',
    ({ jo, board }) => jo.send('signOutDevice', { deviceId: board.deviceId! }),
  ],
  ['its parent is removed', ({ jo, alex }) => jo.send('removeMember', { memberId: alex.id })],
  ['its parent signs out everywhere else', ({ alex }) => alex.call(signOutElsewhere)],
  ['it signs out itself', ({ board }) => board.call(forgetPhone, { endpointId: 'tablet' })],
])('it ends when %s', async (_name, end) => {
  const scene = await withBoard();
  await end(scene);
  expect(await scene.tickFor(scene.sam)).toBe('signInEnded');
});

test('it goes on when a child’s phones are signed out', async () => {
  const { jo, sam, tickFor } = await withBoard();
  await jo.send('signOutPhones', { memberId: sam.id });
  expect(await tickFor(sam)).toBe('done');
});

test('an erased child leaves no trace on a board or in its code', async () => {
  const { jo, sam } = await withBoard();
  await jo.send('createBoardCode', { memberIds: [sam.id] });
  await jo.send('removeMember', { memberId: sam.id, eraseHistory: true });
  expect(await tracesOf(stage, sam.id)).toEqual([]);
});

describe('leaving', () => {
  const leave = (board: Board, to: Person, pin = CHILD_PIN) =>
    outcomeOf(board.call(switchProfile, { memberId: to.id, pin }));

  async function withPins() {
    const scene = await withBoard();
    for (const parent of [scene.jo, scene.alex])
      await parent.send('setPin', { memberId: parent.id, pin: CHILD_PIN });
    return scene;
  }

  test('takes its parent’s PIN, and ends the board', async () => {
    const { board, alex, sam, tickFor } = await withPins();
    expect(await leave(board, alex, '0000')).toBe('pinWrong');
    expect(await leave(board, alex)).toBe('done');
    expect(await tickFor(sam)).toBe('signInEnded');
  });

  test.each(['jo', 'sam'] as const)('does not lead to %s', async (name) => {
    const scene = await withPins();
    expect(await leave(scene.board, scene[name])).toBe('notPermitted');
  });

  test('leads to no parent from a board that was paired by code', async () => {
    const { alex, sam } = await withPins();
    const code = await alex.send('createBoardCode', { memberIds: [sam.id] });
    expect(await leave(new Board(stage, await pairBoard(stage.run, code, 'here')), alex)).toBe(
      'notPermitted',
    );
  });
});

test('a board’s code works for one device, as often as that asks', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const code = await jo.send('createBoardCode', { memberIds: [sam.id] });
  const outcomes = [];
  for (const endpointId of ['tablet', 'tablet', 'other'])
    outcomes.push(await outcomeOf(pairBoard(stage.run, { ...code, endpointId }, 'here')));
  expect(outcomes).toEqual(['done', 'done', 'codeUsed']);
});
