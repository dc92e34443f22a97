import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { WhereFilterOp } from 'firebase/firestore';
import { newProjectId } from '../support/emulatorProjects';
import { loadRules, rulesAllow, type Client } from '../support/rules';

export const HOME = 'households/home';

/** Each kind of caller: their uid, and their token's claims. */
export const callers: Record<string, [string, object?] | null> = {
  owner: ['owner'],
  // Has signed out everywhere else, at second 100.
  coParent: ['coParent', { auth_time: 100 }],
  coParentsLostPhone: ['coParent', { auth_time: 99 }],
  coParentsOldTokenRedeemedLate: ['coParent', { auth_time: 101, signedInAt: 99 }],
  child: ['child', { deviceId: 'childs' }],
  handedOverChild: ['child', { deviceId: 'owners', handedOverBy: 'owner' }],
  childOnEndedDevice: ['child', { deviceId: 'deleted' }],
  childOnSiblingsDevice: ['child', { deviceId: 'siblings' }],
  childWithAttachedAddress: ['child', { email: 'child@example.com', email_verified: true }],
  // Has no chat permission.
  sibling: ['sibling', { deviceId: 'siblings' }],
  // Has the child on it, and nobody else.
  board: ['board', { deviceId: 'board', boardOf: 'home', handedOverBy: 'owner' }],
  signedOutBoard: ['board', { deviceId: 'deleted', boardOf: 'home' }],
  linkedBoard: ['linkedBoard', { deviceId: 'board', boardOf: 'linked' }],
  unknownRole: ['unknownRole'],
  removed: ['removed'],
  linkedParent: ['linkedParent'],
  mutedLinkedParent: ['mutedLinkedParent'],
  linkedChild: ['linkedChild'],
  pendingParent: ['pendingParent'],
  unlinkedParent: ['unlinkedParent'],
  stranger: ['stranger'],
  signedOut: null,
};

export const parents = ['owner', 'coParent'];
export const theChild = ['child', 'handedOverChild'];
export const household = [...parents, ...theChild, 'sibling'];
export const linkedParents = ['linkedParent', 'mutedLinkedParent'];

const member = (role: string, fields = {}) => ({
  role,
  active: true,
  userId: 'an account',
  permissions: { chat: true },
  ...fields,
});
const muted = { permissions: { chat: false } };
const chat = (id: string, linkId: string | null, memberIds: string[]) => ({
  [`${HOME}/chatGroups/${id}`]: { linkId, memberIds },
  [`${HOME}/chatGroups/${id}/messages/hello`]: { authorId: 'owner', text: 'Hello' },
  [`${HOME}/chatGroups/${id}/readMarkers/owner`]: { id: 'owner', readThrough: new Date(0) },
});
const list = (id: string, sharedWithLinkId: string | null, fields = {}) => ({
  [`${HOME}/lists/${id}`]: { sharedWithLinkId, type: 'task', ...fields },
  [`${HOME}/lists/${id}/items/milk`]: { text: 'Milk' },
});

export const documents: Record<string, object> = {
  'users/owner': { email: 'jo@example.com', householdIds: ['home'] },
  'users/coParent': { email: 'alex@example.com', householdIds: ['home'], signInsValidFrom: 100 },
  'users/child': { email: null, householdIds: ['home'] },
  'users/removed': { email: null, householdIds: [] },
  [HOME]: { ownerId: 'owner', premiumUntil: null },
  [`${HOME}/members/owner`]: member('owner'),
  [`${HOME}/members/coParent`]: member('parent', { signInsValidFrom: 100 }),
  [`${HOME}/members/child`]: member('child', { userId: null }),
  [`${HOME}/members/sibling`]: member('child', { ...muted, userId: null }),
  [`${HOME}/members/unknownRole`]: member('visitor'),
  [`${HOME}/devices/childs`]: { memberIds: ['child'] },
  [`${HOME}/devices/owners`]: { memberIds: ['child'] },
  [`${HOME}/devices/siblings`]: { memberIds: ['sibling'] },
  [`${HOME}/devices/board`]: { memberIds: [], board: { memberIds: ['child'] } },
  'households/linked/devices/board': {
    memberIds: [],
    board: { memberIds: ['linkedParent', 'child'] },
  },
  [`${HOME}/members/removed`]: member('parent', { active: false }),
  'households/linked/members/linkedParent': member('owner'),
  'households/linked/members/mutedLinkedParent': member('parent', muted),
  'households/linked/members/linkedChild': member('child'),
  'households/pending/members/pendingParent': member('owner'),
  'households/unlinked/members/unlinkedParent': member('owner'),
  'familyLinks/active': { status: 'active', householdAId: 'home', householdBId: 'linked' },
  'familyLinks/asked': { status: 'active', householdAId: 'linked', householdBId: 'home' },
  'familyLinks/pending': { status: 'pending', householdAId: 'home', householdBId: 'pending' },
  'familyLinks/foreign': { status: 'active', householdAId: 'unlinked', householdBId: 'linked' },
  [`${HOME}/chores/one`]: { title: 'Dishes', involvedIds: ['owner', 'child', 'removed'] },
  [`${HOME}/chores/bike`]: { title: 'Buy the surprise bike', involvedIds: ['owner'] },
  [`${HOME}/occurrences/one`]: { assigneeId: 'child', holderIds: ['child'], status: 'open' },
  [`${HOME}/occurrences/bike`]: { assigneeId: 'owner', holderIds: ['owner'] },
  [`${HOME}/occurrences/given`]: { assigneeId: 'sibling', holderIds: ['child', 'sibling'] },
  [`${HOME}/events/childs`]: { audienceIds: ['child'] },
  [`${HOME}/events/everyones`]: { audienceIds: ['everyone'] },
  [`${HOME}/events/owners`]: { audienceIds: ['owner'] },
  [`${HOME}/dinners/one`]: { title: 'Soup' },
  [`${HOME}/cookbooks/family`]: { dishes: [] },
  [`${HOME}/rewards/one`]: { title: 'Film' },
  [`${HOME}/wallets/child`]: { money: '1.00' },
  [`${HOME}/allowances/child`]: { amount: '1.00' },
  [`${HOME}/ledger/one`]: { memberId: 'child' },
  [`${HOME}/tallies/one`]: { memberId: 'child' },
  [`${HOME}/challenges/one`]: { memberId: 'child' },
  [`${HOME}/spendRequests/one`]: { memberId: 'child' },
  [`${HOME}/deviceTokens/child_phone`]: {
    memberId: 'child',
    platform: 'ios',
    token: 'old',
    endpointId: 'phone',
  },
  [`${HOME}/shoppingMemory/items`]: { items: [] },
  ...list('childsWishes', 'active', { type: 'wish', ownerMemberId: 'child' }),
  ...list('ownersWishes', 'active', { type: 'wish', ownerMemberId: 'owner' }),
  ...list('privateWishes', null, { type: 'wish', ownerMemberId: 'child' }),
  ...list('unlinkedWishes', 'deleted', { type: 'wish', ownerMemberId: 'child' }),
  [`${HOME}/lists/childsWishes/claims/milk`]: { buyerId: 'owner' },
  [`${HOME}/lists/ownersWishes/claims/milk`]: { buyerId: 'coParent' },
  ...list('private', null),
  ...list('shopping', 'active', { type: 'shopping' }),
  ...list('shared', 'active'),
  ...list('sharedByTheAsker', 'asked'),
  ...list('pending', 'pending'),
  ...list('unlinked', 'deleted'),
  ...list('foreign', 'foreign'),
  ...chat('everyone', null, ['owner', 'coParent', 'child', 'sibling', 'removed']),
  ...chat('surprise', null, ['owner', 'sibling']),
  ...chat('closed', null, ['child']),
  [`${HOME}/chatGroups/closed`]: { linkId: null, memberIds: ['child'], isClosed: true },
  ...chat('shared', 'active', ['owner', ...linkedParents, 'linkedChild']),
  ...chat('sharedByTheAsker', 'asked', ['owner', ...linkedParents, 'linkedChild']),
  ...chat('pending', 'pending', ['owner', 'pendingParent']),
  ...chat('unlinked', 'deleted', ['owner', 'unlinkedParent']),
  [`${HOME}/pins/child`]: { hash: 'secret' },
  [`${HOME}/receipts/owner_one`]: { callerId: 'owner' },
  [`${HOME}/feedCopies/owner`]: { packedContents: 'secret' },
  'calendarTokens/one': { memberId: 'owner' },
  'codes/one': { createdBy: 'owner' },
  'signInCodes/one': { hash: 'secret' },
  'attempts/one': { times: [] },
  'purchases/one': { householdId: 'home' },
  'upgrades/one': { lastHouseholdId: 'home' },
  'followUps/one': { name: 'replanning' },
};

let clients: { name: string; uid: string; client: Client }[];

/** Each test file calls this, as a batch loads this module only once. */
export function setUpWorld() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    environment = await loadRules(newProjectId());
    await environment.withSecurityRulesDisabled(async (context) => {
      const client = context.firestore();
      await Promise.all(
        Object.entries(documents).map(([path, data]) => client.doc(path).set(data)),
      );
    });
    clients = Object.entries(callers).map(([name, token]) => ({
      name,
      uid: token?.[0] ?? 'nobody',
      client: (token
        ? environment.authenticatedContext(...token)
        : environment.unauthenticatedContext()
      ).firestore(),
    }));
  });

  afterAll(() => environment.cleanup());
}

/** Has every kind of caller try, or only some, and names those who were let through. */
export async function whoCan(
  attempt: (client: Client, uid: string) => Promise<unknown>,
  among = Object.keys(callers),
) {
  const trying = clients.filter(({ name }) => among.includes(name));
  const allowed = await Promise.all(
    trying.map(({ uid, client }) => rulesAllow(attempt(client, uid))),
  );
  return trying.filter((_caller, index) => allowed[index]).map(({ name }) => name);
}

export function whoCanRead(path: string, among?: string[]) {
  expect(Object.keys(documents)).toContain(path);
  return whoCan((client) => client.doc(path).get({ source: 'server' }), among);
}

export function whoCanList(path: string, filter?: [string, WhereFilterOp, unknown]) {
  return whoCan((client) => {
    const all = client.collection(path);
    return (filter ? all.where(...filter) : all).get();
  });
}
