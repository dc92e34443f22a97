import type { Person } from '../../dev/stage/person';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { signOutElsewhere } from '../../functions/src/accounts/signingOut';
import { renderFeed } from '../../functions/src/calendar/renderFeed';
import { joinHousehold } from '../../functions/src/family/admission';
import { outcomeOf } from '../support/outcomes';
import { parentAndChild, privateStage } from '../support/scenes';
import { actAs, familyWithPins, signInFrom, switchTo } from '../support/signIns';

const stage = privateStage();

describe('after an account is signed out everywhere else', () => {
  async function lostPhone() {
    const family = await familyWithPins(stage);
    const { jo, sam } = family;
    const handedOver = await switchTo(jo.signIn, sam, '1234');
    const invite = await jo.send('createInvite', { role: 'parent' });
    const feed = await jo.send('getCalendarFeed', { memberId: jo.id });
    return {
      ...family,
      handedOver,
      invite,
      feed,
      renewed: signInFrom(await jo.call(signOutElsewhere)),
    };
  }

  test('the phone that asked stays in', async () => {
    const { jo, renewed } = await lostPhone();
    expect(await actAs(renewed, jo)).toBe('done');
  });

  test.each<[string, (jo: Person, sam: Person) => Promise<unknown>]>([
    ['pay', (jo, sam) => jo.credit(sam, '5')],
    ['hand itself over', (jo, sam) => switchTo(jo.signIn, sam, '1234')],
    ['get a fresh sign-in in the same way', (jo) => jo.call(signOutElsewhere)],
    ['make a household', (jo) => jo.createHome()],
    [
      'delete the account',
      (jo) => jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] }),
    ],
  ])('the lost phone cannot %s', async (_what, attempt) => {
    const { jo, sam } = await lostPhone();
    expect(await outcomeOf(attempt(jo, sam))).toBe('signInEnded');
  });

  test('a phone that was handed over cannot be taken back', async () => {
    const { jo, handedOver } = await lostPhone();
    expect(await outcomeOf(switchTo(handedOver, jo, '9999'))).toBe('signInEnded');
  });

  test('an invite that the lost phone made is void', async () => {
    const { invite } = await lostPhone();
    const thief = await stage.createAccount();
    expect(await outcomeOf(thief.call(joinHousehold, { ...invite, displayName: 'Thief' }))).toBe(
      'codeWrong',
    );
  });

  test('a calendar link that the lost phone was shown is void', async () => {
    const { feed } = await lostPhone();
    expect(await renderFeed(stage.run, feed.url)).toBeNull();
  });

  test('a child’s own phone stays in', async () => {
    const { sam } = await lostPhone();
    expect(await actAs(sam.signIn, sam)).toBe('done');
  });
});

test('a lost phone gets into no household that its account joins later', async () => {
  const [jo, teen] = [await stage.createHome(), await stage.createAccount()];
  const renewed = signInFrom(await teen.call(signOutElsewhere));
  await joinHousehold(
    stage.run,
    { ...(await jo.send('createInvite', { role: 'child' })), displayName: 'Teen' },
    renewed,
  );
  expect(await actAs(teen.signIn, jo)).toBe('signInEnded');
});

test('an address that is attached to a child profile leads to no sign-in', async () => {
  const { sam } = await parentAndChild(stage);
  await stage.server.auth.createUser({
    uid: sam.id,
    email: `${sam.id}@example.com`,
    emailVerified: true,
  });
  expect(await actAs({ ...sam.signIn, deviceId: null }, sam)).toBe('signInEnded');
});
