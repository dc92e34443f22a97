import { Linking, Platform, Share } from 'react-native';
import { Phone } from '../support/phone/phone';
import { sharedStage } from '../support/scenes';

const stage = sharedStage();

async function showFeedOn(system: 'ios' | 'android') {
  const phone = await Phone.of(await stage.createHome());
  await phone.press('Family', 'Settings');
  jest.replaceProperty(Platform, 'OS', system);
  await phone.press('Calendar feed', 'Show link for Jo');
  return phone;
}

const usualSystem = Platform.OS;
afterEach(() => void jest.replaceProperty(Platform, 'OS', usualSystem));

test('an iPhone subscribes in its calendar app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const phone = await showFeedOn('ios');
  await phone.press('Subscribe');
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^webcal:/));
});

test('Android shares the link, and says what to do with it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const phone = await showFeedOn('android');
  await phone.press('Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^http/) });
  expect(phone.shows(/^Google Calendar can only add a link on a computer/)).toBe(true);
});

describe('a calendar that sends the ETag of its last fetch', () => {
  async function fetchedOnce() {
    const jo = await stage.createHome();
    const choreId = await jo.saveChore([jo]);
    const { url } = await jo.send('getCalendarFeed', { memberId: jo.id });
    const headers = { 'If-None-Match': (await fetch(url)).headers.get('ETag')! };
    return { jo, choreId, nextStatus: async () => (await fetch(url, { headers })).status };
  }

  test('gets 304 until something changes', async () => {
    const { jo, choreId, nextStatus } = await fetchedOnce();
    expect(await nextStatus()).toBe(304);
    await jo.tick(choreId);
    expect(await nextStatus()).toBe(200);
  });

  test('gets 404 once the link is reset', async () => {
    const { jo, nextStatus } = await fetchedOnce();
    await jo.send('resetCalendarFeed', { memberId: jo.id });
    expect(await nextStatus()).toBe(404);
  });
});
