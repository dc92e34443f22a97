import {
  documents,
  HOME,
  household,
  linkedParents,
  parents,
  setUpWorld,
  theChild,
  whoCan,
  whoCanList,
  whoCanRead,
} from './world';

setUpWorld();

test.each([
  ['owner', ['owner']],
  ['coParent', ['coParent']],
  ['child', theChild],
])('users/%s is read by its own present sign-ins', async (uid, readers) => {
  expect(await whoCanRead(`users/${uid}`)).toEqual(readers);
});

test('a child profile in no household reads its own user, which is how it learns that', async () => {
  expect(await whoCanRead('users/removed')).toEqual(['removed']);
});

test('only its own sign-in learns that a user has no document', async () => {
  expect(await whoCan((client) => client.doc('users/stranger').get())).toEqual(['stranger']);
});

test('a board cannot list the members', async () => {
  expect(await whoCanList(`${HOME}/members`)).toEqual(household);
});

test.each(['chores/bike', 'occurrences/bike'])('no child reads a parent’s %s', async (path) => {
  expect(await whoCanRead(`${HOME}/${path}`)).toEqual(parents);
});

test('work that was given away is still read by whoever had it', async () => {
  expect(await whoCanRead(`${HOME}/occurrences/given`)).toEqual(household);
});

test('a child cannot ask for all the work that they ever had', async () => {
  const readers = await whoCanList(`${HOME}/occurrences`, ['holderIds', 'array-contains', 'child']);
  expect(readers).toEqual(parents);
});

test.each([
  ['chores', 'involvedIds', 'array-contains', []],
  ['ledger', 'memberId', '==', []],
  ['occurrences', 'assigneeId', '==', ['board']],
  ['tallies', 'memberId', '==', ['board']],
] as const)(
  'a child can ask for their own %s, and a board if it shows them',
  async (name, field, operator, boards) => {
    const readers = await whoCanList(`${HOME}/${name}`, [field, operator, 'child']);
    expect(readers).toEqual([...parents, ...theChild, ...boards]);
  },
);

test.each([
  ['occurrences', 'assigneeId'],
  ['tallies', 'memberId'],
])('a board cannot ask for the %s of someone who is not on it', async (name, field) => {
  const readers = await whoCanList(`${HOME}/${name}`, [field, '==', 'sibling']);
  expect(readers).toEqual([...parents, 'sibling']);
});

test('of every path, a board reads only what it shows', async () => {
  const readable = [];
  for (const path of Object.keys(documents))
    if ((await whoCanRead(path, ['board'])).includes('board'))
      readable.push(path.replace(HOME, ''));
  expect(readable).toEqual([
    '',
    '/members/child',
    '/devices/board',
    '/occurrences/one',
    '/events/childs',
    '/events/everyones',
    '/dinners/one',
    '/lists/shopping',
    '/lists/shopping/items/milk',
  ]);
});

test.each([
  ['events/childs', [...parents, ...theChild, 'board']],
  ['events/everyones', [...household, 'board']],
  ['events/owners', parents],
  ['dinners/one', [...household, 'board']],
  ['cookbooks/family', household],
])('%s is read by %j', async (path, readers) => {
  expect(await whoCanRead(`${HOME}/${path}`)).toEqual(readers);
});

test('a child and their board can ask for their events together with everyone’s', async () => {
  const readers = await whoCanList(`${HOME}/events`, [
    'audienceIds',
    'array-contains-any',
    ['child', 'everyone'],
  ]);
  expect(readers).toEqual([...parents, ...theChild, 'board']);
});

test('a device’s record is read by that device and the parents', async () => {
  expect(await whoCanRead(`${HOME}/devices/childs`)).toEqual([...parents, 'child']);
});

test('the household is read by its active members and its board', async () => {
  expect(await whoCanRead(HOME)).toEqual([...household, 'board']);
});

test('a child’s work is read by them, the parents and their board', async () => {
  expect(await whoCanRead(`${HOME}/occurrences/one`)).toEqual([...parents, ...theChild, 'board']);
});

test.each(['/members/owner', '/rewards/one', '/shoppingMemory/items'])(
  'only active members read the household%s',
  async (path) => {
    expect(await whoCanRead(HOME + path)).toEqual(household);
  },
);

test.each([
  'chores/one',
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
  'events',
  'devices',
  'wallets',
  'allowances',
  'ledger',
  'tallies',
  'challenges',
  'spendRequests',
])('only parents list everyone’s %s', async (name) => {
  expect(await whoCanList(`${HOME}/${name}`)).toEqual(parents);
});

test.each([
  `${HOME}/pins/child`,
  `${HOME}/receipts/owner_one`,
  `${HOME}/feedCopies/owner`,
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
  test.each(['shared', 'sharedByTheAsker'])(
    'that is %s is also read by the linked parents',
    async (id) => {
      expect(await whoCanRead(`${HOME}/lists/${id}${below}`)).toEqual([
        ...household,
        ...linkedParents,
      ]);
    },
  );

  test.each(['private', 'pending', 'unlinked', 'foreign'])(
    'that is %s stays in the household',
    async (id) => {
      expect(await whoCanRead(`${HOME}/lists/${id}${below}`)).toEqual(household);
    },
  );
});

test.each(['', '/items/milk'])(
  'a shopping list%s is read by its own household’s board alone',
  async (below) => {
    expect(await whoCanRead(`${HOME}/lists/shopping${below}`)).toEqual([
      ...household,
      'board',
      ...linkedParents,
    ]);
  },
);

describe.each([
  ['childsWishes', [...parents, ...linkedParents]],
  ['ownersWishes', ['coParent', ...linkedParents]],
  ['privateWishes', parents],
  ['unlinkedWishes', parents],
  ['deletedList', []],
])('the claims on %s', (id, readers) => {
  const claims = `${HOME}/lists/${id}/claims`;

  test('are listed only by the adults who see the list and do not own it', async () => {
    expect(await whoCanList(claims)).toEqual(readers);
  });

  test.each(['milk', 'unclaimed'])('do not show anyone else whether %s has one', async (itemId) => {
    expect(await whoCan((client) => client.doc(`${claims}/${itemId}`).get())).toEqual(readers);
  });
});

test('nobody lists all claims', async () => {
  expect(await whoCan((client) => client.collectionGroup('claims').get())).toEqual([]);
});

test('a board can ask for the shopping lists', async () => {
  const readers = await whoCanList(`${HOME}/lists`, ['type', '==', 'shopping']);
  expect(readers).toEqual([...household, 'board']);
});

test('linked parents cannot ask for all lists', async () => {
  expect(await whoCanList(`${HOME}/lists`)).toEqual(household);
});

test('linked parents can ask for the lists of their link', async () => {
  const readers = await whoCanList(`${HOME}/lists`, ['sharedWithLinkId', '==', 'active']);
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
    expect(await whoCanList(`${HOME}/chatGroups`, ['isClosed', '==', true])).toEqual(parents);
  });

  test('has its messages read by its members alone', async () => {
    expect(await whoCanRead(`${HOME}/chatGroups/closed/messages/hello`)).toEqual(theChild);
  });
});
