import { IANAZone } from 'luxon';
import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { HOUR } from '../../domain/time/durations';
import { isClockWrong } from '../../src/data/server/clock';
import { turnIntoBoard } from '../support/phone/board';
import { Phone } from '../support/phone/phone';
import { parentAndChild, sharedStage } from '../support/scenes';
import { householdOf } from '../support/stored';

const stage = sharedStage();

describe('with a zone that the phone does not know', () => {
  const createZone = IANAZone.create.bind(IANAZone);
  const zones = jest.spyOn(IANAZone, 'create');
  afterEach(() => void zones.mockImplementation(createZone));

  /** The functions that the app calls run in another process, and still know the zone. */
  async function moveToTokyo({ householdId }: Person) {
    zones.mockImplementation((name) => createZone(name === 'Asia/Tokyo' ? 'Not/Known' : name));
    await stage.database.firestore
      .collection(paths.households)
      .doc(householdId)
      .update({ timeZone: 'Asia/Tokyo' });
  }

  test('a parent changes the zone, and is back on Today', async () => {
    const jo = await stage.createHome();
    await moveToTokyo(jo);
    const phone = await Phone.unboxed(stage);
    await phone.signInAs(jo);
    phone.openApp();
    await phone.see(/does not know Asia\/Tokyo/);
    await phone.press('Change the time zone', 'Time zone');
    await phone.fill({ Search: 'Seoul' });
    await phone.press('Asia/Seoul', 'Save');
    await phone.see(/^Hi, /);
    expect((await householdOf(jo)).timeZone).toBe('Asia/Seoul');
  });

  test('a parent opens another household', async () => {
    const jo = await stage.createHome();
    const phone = await Phone.of(jo);
    await moveToTokyo(jo);
    await jo.createHome({ name: 'The cabin' });
    await phone.press('Your households', 'The cabin');
    await phone.see(/^Hi, /);
    expect(phone.mishaps).toEqual([]);
  });

  test('a child cannot change it, and can sign out', async () => {
    const { sam } = await parentAndChild(stage);
    const phone = await Phone.of(sam);
    await moveToTokyo(sam);
    await phone.see('Unknown time zone');
    expect(phone.offers('Change the time zone')).toBe(false);
    await phone.press('Sign out');
    await phone.answer('Sign out');
    await phone.control('Sign in');
  });

  test('a board says so', async () => {
    const { jo } = await parentAndChild(stage);
    await jo.send('setPin', { memberId: jo.id, pin: '9999' });
    const board = await turnIntoBoard(await Phone.of(jo));
    await moveToTokyo(jo);
    await board.see('Unknown time zone');
    expect(board.offers('Sign out')).toBe(true);
  });
});

describe('a wrong clock', () => {
  const WARNING = /date is wrong/;
  const inHours = (hours: number) => new Date(Date.now() + hours * HOUR).toISOString();

  test.each([25, -25])('by %i hours gets a warning, until it is within a day', async (hours) => {
    const phone = await Phone.of(await stage.createHome());
    phone.wakeAt(inHours(hours));
    await phone.see(WARNING);
    phone.wakeAt(inHours(23 * Math.sign(hours)));
    await phone.seeNo(WARNING);
  });

  test('is noticed at a start, when the sign-in has yet to be restored', async () => {
    const phone = await Phone.unboxed(stage);
    await phone.signInAs(await stage.createHome());
    phone.time = new Date(inHours(72));
    await phone.reboot();
    expect(await isClockWrong(phone.services.backend, phone.services.now)).toBe(true);
  });

  test('cannot be told from days offline, so the warning waits for the server', async () => {
    const phone = await Phone.of(await stage.createHome());
    phone.goOffline();
    phone.wakeAt(inHours(72));
    await phone.see(/^Offline/);
    await expect(isClockWrong(phone.services.backend, phone.services.now)).rejects.toThrow();
    expect(phone.shows(WARNING)).toBe(false);
    phone.goOnline();
    await phone.see(WARNING);
  });
});
