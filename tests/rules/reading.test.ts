import { HOME, household, linkedParents, parents, theChild, whoCan, whoCanRead } from './world';

test.each([
  ['owner', ['owner']],
  ['coParent', ['coParent']],
  ['child', theChild],
])('users/%s is read by its own present sign-ins', async (uid, readers) => {
  expect(await whoCanRead(`users/${uid}`)).toEqual(readers);
});

test.each(['chores/bike', 'occurrences/bike'])('no child reads a parent’s %s', async (path) => {
  expect(await whoCanRead(`${HOME}/${path}`)).toEqual(parents);
});

test('work that was given away is still read by whoever had it', async () => {
  expect(await whoCanRead(`${HOME}/occurrences/given`)).toEqual(household);
});

test.each([
  ['chores', 'involvedIds', 'array-contains'],
  ['occurrences', 'assigneeId', '=='],
] as const)('a child can ask for their own %s', async (name, field, operator) => {
  const readers = await whoCan((client) =>
    client.collection(`${HOME}/${name}`).where(field, operator, 'child').get(),
  );
  expect(readers).toEqual([...parents, ...theChild]);
});

test('a device’s record is read by that device and the parents', async () => {
  expect(await whoCanRead(`${HOME}/devices/childs`)).toEqual([...parents, 'child']);
});

test.each(['', '/members/owner', '/rewards/one'])(
  'only active members read the household%s',
  async (path) => {
    expect(await whoCanRead(HOME + path)).toEqual(household);
  },
);

test.each([
  'chores/one',
  'occurrences/one',
  'wallets/child',
  'allowances/child',
  'ledger/one',
  'tallies/one',
  'challenges/one',
  'spendRequests/one',
])('only the child and the parents read %s', async (path) => {
  expect(await whoCanRead(`${HOME}/${path}`)).toEqual([...parents, ...theChild]);
});

test.each([
  'chores',
  'occurrences',
  'devices',
  'wallets',
  'allowances',
  'ledger',
  'tallies',
  'challenges',
  'spendRequests',
])('only parents list everyone’s %s', async (name) => {
  expect(await whoCan((client) => client.collection(`${HOME}/${name}`).get())).toEqual(parents);
});

test.each([
  `${HOME}/pins/child`,
  `${HOME}/receipts/owner_one`,
  'calendarTokens/one',
  'codes/one',
  'signInCodes/one',
  'attempts/one',
  'purchases/one',
  'followUps/one',
  'upgrades/one',
])('nobody reads %s', async (path) => {
  expect(await whoCanRead(path)).toEqual([]);
});

test.each(['households', 'users', 'familyLinks', 'members', 'occurrences', 'messages', 'items'])(
  'nobody lists all %s',
  async (name) => {
    expect(await whoCan((client) => client.collectionGroup(name).get())).toEqual([]);
  },
);

test('only its member reads a device token', async () => {
  expect(await whoCanRead(`${HOME}/deviceTokens/child_phone`)).toEqual(theChild);
});

test('the parents on both sides read a link', async () => {
  expect(await whoCanRead('familyLinks/active')).toEqual([...parents, ...linkedParents]);
});

describe.each(['', '/items/milk'])('a list%s', (below) => {
  test('that is shared is also read by the linked parents', async () => {
    expect(await whoCanRead(`${HOME}/lists/shared${below}`)).toEqual([
      ...household,
      ...linkedParents,
    ]);
  });

  test.each(['private', 'pending', 'unlinked', 'foreign'])(
    'that is %s stays in the household',
    async (id) => {
      expect(await whoCanRead(`${HOME}/lists/${id}${below}`)).toEqual(household);
    },
  );
});

test('linked parents cannot ask for all lists', async () => {
  expect(await whoCan((client) => client.collection(`${HOME}/lists`).get())).toEqual(household);
});

test('linked parents can ask for the lists of their link', async () => {
  const readers = await whoCan((client) =>
    client.collection(`${HOME}/lists`).where('sharedWithLinkId', '==', 'active').get(),
  );
  expect(readers).toEqual([...household, ...linkedParents]);
});

describe.each(['', '/messages/hello', '/readMarkers/owner'])('a chat%s', (below) => {
  test.each([
    ['everyone', household],
    ['surprise', ['owner', 'sibling']],
    ['shared', ['owner', ...linkedParents]],
    ['pending', ['owner']],
    ['unlinked', ['owner']],
  ])('“%s” is read by %j', async (id, readers) => {
    expect(await whoCanRead(`${HOME}/chatGroups/${id}${below}`)).toEqual(readers);
  });
});

describe('a chat with no parent left', () => {
  test('can be found by the parents', async () => {
    expect(
      await whoCan((client) =>
        client.collection(`${HOME}/chatGroups`).where('isClosed', '==', true).get(),
      ),
    ).toEqual(parents);
  });

  test('has its messages read by its members alone', async () => {
    expect(await whoCanRead(`${HOME}/chatGroups/closed/messages/hello`)).toEqual(theChild);
  });
});
