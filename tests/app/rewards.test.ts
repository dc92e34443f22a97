import { paths } from '../../domain/paths';
import { translatorFor } from '../../domain/words/translator';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = phoneStage();

async function newReward() {
  const jo = await stage.createHome({ rewardMode: 'both' });
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Rewards', 'Add reward', 'An ice cream');
  return { jo, phone };
}

test('an idea fills in a reward’s title, picture and price', async () => {
  const { jo, phone } = await newReward();
  await phone.press('Save');
  await phone.see('30 points');
  expect(await storedIn(jo, paths.rewards)).toMatchObject([
    { title: 'An ice cream', picture: '🍦' },
  ]);
});

test('any emoji can be typed as a picture, and a word cannot', async () => {
  const { jo, phone } = await newReward();
  await phone.press('Another picture');
  await phone.fill({ 'Type any emoji': 'sorbet' });
  await phone.see('A picture is a single emoji.');
  await phone.fill({ 'Type any emoji': '🍧 ' });
  await phone.press('Save');
  await phone.see('30 points');
  expect(await storedIn(jo, paths.rewards)).toMatchObject([{ picture: '🍧' }]);
});

describe('a child who has asked for a reward', () => {
  async function asked() {
    const { jo, sam } = await parentAndChild(stage);
    await jo.credit(sam, '20');
    await jo.send('saveReward', { rewardId: 'film', title: 'Film', amount: '5', unit: 'money' });
    const phone = await Phone.of(sam);
    await phone.press('Wallet', 'Rewards', 'Ask for Film');
    await phone.see('Asked for');
    return { jo, phone };
  }

  test('is not offered it again', async () => {
    const { phone } = await asked();
    expect(phone.offers('Ask for Film')).toBe(false);
  });

  test('sees a no in the Wallet until they dismiss it', async () => {
    const { jo, phone } = await asked();
    await phone.press('Back');
    await (await Phone.of(jo)).press(/^Wallet/, 'Decline Film');
    await phone.see('Not this time');
    await phone.press('Dismiss Film');
    await phone.seeNo('Not this time');
  });
});

test('an idea that was picked in another language is not offered again', async () => {
  const jo = await stage.createHome();
  const title = translatorFor('de')('wallet.rewardIdeas.iceCream');
  await jo.send('saveReward', { rewardId: 'ice', title, amount: '2', unit: 'money' });
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Rewards');
  await phone.see(title);
  await phone.press('Add reward');
  await phone.control('Pick dinner');
  expect(phone.offers('An ice cream')).toBe(false);
});
