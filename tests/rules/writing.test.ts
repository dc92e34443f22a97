import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { without } from '../../domain/collections';
import {
  HOME,
  callers,
  documents,
  household,
  parents,
  setUpWorld,
  theChild,
  whoCan,
} from './world';

setUpWorld();

const collectionOf = (path: string) => path.split('/').at(-2)!;
const oneOfEachKind = [
  ...new Map(
    Object.keys(documents)
      .reverse()
      .map((path) => [collectionOf(path), path]),
  ).values(),
];
const serverOnly = oneOfEachKind.filter(
  (path) => !['messages', 'readMarkers', 'deviceTokens'].includes(collectionOf(path)),
);

describe.each(serverOnly)('no phone can', (path) => {
  test(`overwrite ${path}`, async () => {
    expect(await whoCan((client) => client.doc(path).set(documents[path]))).toEqual([]);
  });

  test(`delete ${path}`, async () => {
    expect(await whoCan((client) => client.doc(path).delete())).toEqual([]);
  });

  test(`add one of its own beside ${path}`, async () => {
    expect(
      await whoCan((client, uid) => client.doc(path).parent.doc(uid).set(documents[path])),
    ).toEqual([]);
  });
});

test.each([
  [`${HOME}/members/child`, { role: 'parent' }],
  [`${HOME}/members/child`, { 'permissions.approve': true }],
  [HOME, { premiumUntil: new Date('2099-01-01') }],
  [HOME, { quietStart: '21:00' }],
  [`${HOME}/occurrences/one`, { status: 'approved' }],
  [`${HOME}/wallets/child`, { money: '99.00' }],
])('no phone can update %s with %j', async (path, fields) => {
  expect(await whoCan((client) => client.doc(path).update(fields))).toEqual([]);
});

describe('a message', () => {
  const whoCanPost = (groupId: string, fields = {}) =>
    whoCan((client, uid) =>
      client
        .collection(`${HOME}/chatGroups/${groupId}/messages`)
        .add({ authorId: uid, text: 'Hi', sentAt: serverTimestamp(), ...fields }),
    );

  test.each([
    ['everyone', [...parents, ...theChild]],
    ['surprise', ['owner']],
    ['shared', ['owner', 'linkedParent']],
    ['sharedByTheAsker', ['owner', 'linkedParent']],
    ['closed', []],
    ['pending', ['owner']],
    ['unlinked', ['owner']],
  ])('in “%s” can come from its members who may chat: %j', async (groupId, authors) => {
    expect(await whoCanPost(groupId)).toEqual(authors);
  });

  test('cannot name another author', async () => {
    expect(await whoCanPost('everyone', { authorId: 'coParent' })).toEqual(['coParent']);
  });

  test.each(['a', '🧹', 'a\n'])('can be 2,000 characters of %j', async (piece) => {
    expect(
      await whoCanPost('surprise', { text: [...piece.repeat(2000)].slice(0, 2000).join('') }),
    ).toEqual(['owner']);
  });

  test.each([
    ['be longer', { text: 'a'.repeat(2001) }],
    ['be blank', { text: '  ' }],
    ['be other than text', { text: 5 }],
    ['choose its time', { sentAt: new Date(0) }],
    ['carry another field', { isFromParent: true }],
  ])('cannot %s', async (_name, fields) => {
    expect(await whoCanPost('everyone', fields)).toEqual([]);
  });

  test.each(['a_b', 'a'.repeat(65)])('cannot have the id %s', async (id) => {
    const authors = await whoCan((client, uid) =>
      client
        .doc(`${HOME}/chatGroups/everyone/messages/${id}`)
        .set({ authorId: uid, text: 'Hi', sentAt: serverTimestamp() }),
    );
    expect(authors).toEqual([]);
  });

  test('cannot be changed', async () => {
    expect(
      await whoCan((client) =>
        client
          .doc(`${HOME}/chatGroups/everyone/messages/hello`)
          .update({ text: 'Bye', sentAt: serverTimestamp() }),
      ),
    ).toEqual([]);
  });

  test('cannot be deleted', async () => {
    expect(
      await whoCan((client) => client.doc(`${HOME}/chatGroups/everyone/messages/hello`).delete()),
    ).toEqual([]);
  });
});

describe('a read marker', () => {
  const whoCanMark = (groupId: string, fields = {}, id?: string) =>
    whoCan((client, uid) =>
      client
        .doc(`${HOME}/chatGroups/${groupId}/readMarkers/${id ?? uid}`)
        .set({ id: id ?? uid, readThrough: new Date(), ...fields }),
    );

  test('is written by the group’s members', async () => {
    expect(await whoCanMark('surprise')).toEqual(['owner', 'sibling']);
  });

  test('is written by its own member alone', async () => {
    expect(await whoCanMark('everyone', {}, 'coParent')).toEqual(['coParent']);
  });

  test('cannot be deleted', async () => {
    const marker = `${HOME}/chatGroups/everyone/readMarkers/owner`;
    expect(await whoCan((client) => client.doc(marker).delete())).toEqual([]);
  });

  test.each([{ readThrough: 'now' }, { id: 'other' }, { extra: 1 }])(
    'cannot hold %j',
    async (fields) => {
      expect(await whoCanMark('everyone', fields)).toEqual([]);
    },
  );
});

describe('a device token', () => {
  const childs = `${HOME}/deviceTokens/child_phone`;
  const whoCanRegister = (fields = {}, path?: string) =>
    whoCan((client, uid) =>
      client
        .doc(path ?? `${HOME}/deviceTokens/${randomUUID()}`)
        .set({ ...documents[childs], memberId: uid, ...fields }),
    );

  test('is added by any active member', async () => {
    expect(await whoCanRegister()).toEqual(household);
  });

  test('cannot be added in another’s name', async () => {
    expect(await whoCanRegister({ memberId: 'owner' })).toEqual(['owner']);
  });

  test('can name only the device that it comes from', async () => {
    expect(await whoCanRegister({ deviceId: 'childs' })).toEqual(['child']);
  });

  test('is replaced by its own member alone', async () => {
    expect(await whoCanRegister({ token: 'new' }, childs)).toEqual(theChild);
  });

  test.each([{ memberId: 'sibling' }, { platform: 'fax' }])(
    'cannot be changed to %j',
    async (fields) => {
      expect(await whoCanRegister(fields, childs)).toEqual([]);
    },
  );

  test.each([
    [4096, household],
    [4097, []],
  ])('of %i characters is added on Android by %j', async (length, members) => {
    expect(await whoCanRegister({ platform: 'android', token: 'a'.repeat(length) })).toEqual(
      members,
    );
  });

  test.each([
    { platform: 'fax' },
    { token: '' },
    { endpointId: 'a/b' },
    { endpointId: 5 },
    { extra: 1 },
  ])('cannot hold %j', async (fields) => {
    expect(await whoCanRegister(fields)).toEqual([]);
  });

  test('is deleted by its own member alone', async () => {
    const owners = `${HOME}/deviceTokens/owner_phone`;
    await whoCanRegister({ memberId: 'owner' }, owners);
    const whoCanDelete = (among: string[]) =>
      whoCan((client) => client.doc(owners).delete(), among);
    // The owner goes last, or the others could be denied only because it is gone.
    expect(await whoCanDelete(without(Object.keys(callers), 'owner'))).toEqual([]);
    expect(await whoCanDelete(['owner'])).toEqual(['owner']);
  });
});
