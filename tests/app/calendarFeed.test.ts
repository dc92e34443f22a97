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
