import { HOME, household, linkedParents, parents, theChild, whoCan, whoCanRead } from './world';

test('only that user reads a user’s document', async () => {
  expect(await whoCanRead('users/owner')).toEqual(['owner']);
});

test.each(['', '/members/owner', '/chores/one', '/occurrences/one', '/rewards/one'])(
  'only active members read the household%s',
  async (path) => {
    expect(await whoCanRead(HOME + path)).toEqual(household);
  },
);

test.each([
  'wallets/child',
  'allowances/child',
  'ledger/one',
  'tallies/one',
  'challenges/one',
  'spendRequests/one',
])('only the child and the parents read %s', async (path) => {
  expect(await whoCanRead(`${HOME}/${path}`)).toEqual([...parents, ...theChild]);
});

test.each(['wallets', 'allowances', 'ledger', 'tallies', 'challenges', 'spendRequests'])(
  'only parents list everyone’s %s',
  async (name) => {
    expect(await whoCan((client) => client.collection(`${HOME}/${name}`).get())).toEqual(parents);
  },
);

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
