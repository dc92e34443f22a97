import { Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import { formatCode } from '../../domain/family/codes';
import type { GrantableRole } from '../../domain/family/commands';
import { paths } from '../../domain/paths';
import { joinHousehold } from '../../functions/src/family/admission';
import { createHousehold } from '../../functions/src/family/createHousehold';
import { outcomeOf, race } from '../support/outcomes';
import { familyOfFour, parentAndChild, privateStage } from '../support/scenes';
import { householdOf, storedIn } from '../support/stored';

const stage = privateStage();

const join = (guest: Person, code: string) =>
  outcomeOf(guest.call(joinHousehold, { code, displayName: 'Alex' }));

async function invitation(role: GrantableRole = 'parent') {
  const jo = await stage.createHome();
  return { jo, guest: await stage.createAccount(), ...(await jo.send('createInvite', { role })) };
}

describe('creating a household again', () => {
  async function existingHome() {
    const jo = await stage.createHome();
    const again = {
      ...(await householdOf(jo)),
      householdId: jo.householdId,
      name: 'Other',
      displayName: 'Eve',
    };
    return { jo, again };
  }

  test('is a replay for its owner', async () => {
    const { jo, again } = await existingHome();
    expect(await outcomeOf(jo.call(createHousehold, again))).toBe('done');
    expect(await householdOf(jo)).toMatchObject({ name: 'Home', ownerId: jo.id });
  });

  test('is refused for anyone else', async () => {
    const { jo, again } = await existingHome();
    const guest = await stage.createAccount();
    expect(await outcomeOf(guest.call(createHousehold, again))).toBe('householdIdTaken');
    expect(await householdOf(jo)).toMatchObject({ name: 'Home', ownerId: jo.id });
  });
});

test('a code carries the role that the parent chose, however it is typed', async () => {
  const { jo, guest, code } = await invitation('child');
  await guest.call(joinHousehold, {
    code: ` ${formatCode(code).toLowerCase()} `,
    displayName: 'Teen',
    role: 'parent',
  });
  expect(await storedIn(jo, paths.members, { displayName: 'Teen' })).toMatchObject([
    { role: 'child', permissions: { approve: false, chat: true } },
  ]);
});

test('a code works once', async () => {
  const { guest, code } = await invitation();
  await join(guest, code);
  expect(await join(await stage.createAccount(), code)).toBe('codeUsed');
});

test('someone whose reply was lost can send their code again', async () => {
  const { guest, code } = await invitation();
  expect(await join(guest, code)).toBe('done');
  expect(await join(guest, code)).toBe('done');
});

test('a removed member’s old code does not let them back in', async () => {
  const { jo, guest, code } = await invitation();
  await join(guest, code);
  await jo.send('removeMember', { memberId: guest.id });
  expect(await join(guest, code)).toBe('codeUsed');
});

test('a code lasts seven days', async () => {
  const { guest, code } = await invitation();
  stage.setTime('2027-02-08T09:00Z');
  expect(await join(guest, code)).toBe('codeExpired');
});

test('a link code is no invite', async () => {
  const { jo, guest } = await invitation();
  expect(await join(guest, (await jo.send('createLinkCode', {})).code)).toBe('codeWrong');
});

test('parallel guesses cannot outrun ten wrong codes an hour', async () => {
  const { guest, code } = await invitation();
  for (let tries = 0; tries < 9; tries += 1) await join(guest, 'AAAA2222');
  const guess = () => guest.call(joinHousehold, { code: 'BBBB3333', displayName: 'Eve' });
  expect(await race(guess, guess)).toEqual(['codeWrong', 'tooManyWrongCodes']);
  expect(await join(guest, code)).toBe('tooManyWrongCodes');
});

test('a child with an account cannot become a parent by a parent’s code', async () => {
  const { jo, code } = await invitation();
  expect(await join(await jo.invite('child', 'Teen'), code)).toBe('alreadyMember');
});

test('a child profile cannot join elsewhere, even with a confirmed address attached', async () => {
  const { code } = await invitation();
  const { sam } = await parentAndChild(stage);
  await stage.server.auth.createUser({
    uid: sam.id,
    email: `${sam.id}@example.com`,
    emailVerified: true,
  });
  expect(await join(sam, code)).toBe('notPermitted');
});

describe('a household of twenty', () => {
  async function fullHome() {
    const scene = await invitation();
    for (const index of range(19)) await scene.jo.addChild(`Child ${index}`);
    return scene;
  }

  test('has no room for another child', async () => {
    const { jo } = await fullHome();
    expect(await outcomeOf(jo.addChild('One more'))).toBe('memberLimit');
  });

  test('has no room for someone with a code', async () => {
    const { guest, code } = await fullHome();
    expect(await join(guest, code)).toBe('memberLimit');
  });
});

test('the household’s chat follows its membership', async () => {
  const { jo, sam, mia, alex } = await familyOfFour(stage);
  await jo.send('removeMember', { memberId: mia.id });
  expect(await storedIn(jo, paths.chatGroups)).toMatchObject([
    { memberIds: [jo.id, sam.id, alex.id] },
  ]);
});
