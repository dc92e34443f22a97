import { before, DAY } from '../../domain/time/durations';
import { Phone } from '../support/phone/phone';
import { linkedFamilies, parentAndChild, phoneStage } from '../support/scenes';
import { ledgerOf } from '../support/stored';

const stage = phoneStage();

async function samWith(amount: string) {
  const family = await parentAndChild(stage);
  await family.jo.credit(family.sam, amount);
  return family;
}

test('a child makes a goal, fills it and asks for it, and a parent grants it', async () => {
  const { jo, sam } = await samWith('60');
  const phone = await Phone.of(sam);
  await phone.press('Wallet', 'New goal', '🛴');
  await phone.fill({ 'Saving for': 'Scooter', 'Price (GBP)': '45' });
  await phone.press('Save', 'Put aside for Scooter', 'All £45.00', 'Save');
  await phone.control('Free: £15.00');
  await phone.press('Ask for Scooter');
  await (await Phone.of(jo)).press(/^Wallet/, 'Approve Scooter');
  await phone.control('Saved: £0.00');
  expect(await ledgerOf(sam)).toEqual(['manual 60.00', 'spend -45.00']);
});

test('a child takes some of their savings out', async () => {
  const { sam } = await samWith('60');
  await sam.saveGoal('40');
  const phone = await Phone.of(sam);
  await phone.press('Wallet', 'Take out of Bike');
  await phone.fill({ 'Amount (GBP)': '7,5' });
  await phone.press('Save');
  await phone.see('£32.50 saved, £17.50 to go');
});

test('60.00 saves up for a wish of 50.00 or for one of 45.00, and not for both', async () => {
  const { sam } = await samWith('60');
  const listId = await sam.saveList({ type: 'wish', name: 'My wishes' });
  for (const [text, amount] of [
    ['Bike', '50'],
    ['Drum', '45'],
  ])
    await sam.send('addListItem', {
      listId,
      itemId: text,
      text,
      target: { amount, unit: 'money' },
    });
  const phone = await Phone.of(sam);
  await phone.press(
    'Lists',
    'My wishes',
    'Save for Bike',
    'Put aside for Bike',
    'All £50.00',
    'Save',
  );
  await phone.see('Saved up!');
  await phone.press('Save for Drum', 'Put aside for Drum', 'All £10.00', 'Save');
  await phone.see('£10.00 saved, £35.00 to go');
});

test('a wish that is deleted by mistake comes back with its goal', async () => {
  const { sam } = await samWith('60');
  const wish = { listId: await sam.saveList({ type: 'wish', name: 'My wishes' }), itemId: 'kite' };
  await sam.send('addListItem', { ...wish, text: 'Kite', target: { amount: '8', unit: 'money' } });
  await sam.send('saveForWish', wish);
  await sam.send('putAside', { goalId: 'kite', amount: '5' });
  const phone = await Phone.of(sam);
  await phone.press('Lists', 'My wishes', 'Edit Kite', 'Delete item', 'Undo');
  await phone.synced();
  await phone.see('£5.00 saved, £3.00 to go');
});

test('a linked grandparent sees a shared wish, and nothing of its goal', async () => {
  const { jo, sam, nana, linkId } = await linkedFamilies(stage);
  const listId = await jo.saveList({
    type: 'wish',
    name: 'Sam’s wishes',
    ownerMemberId: sam.id,
    sharedWithLinkId: linkId,
  });
  await sam.send('addListItem', {
    listId,
    itemId: 'kite',
    text: 'Kite',
    target: { amount: '8', unit: 'money' },
  });
  await sam.send('saveForWish', { listId, itemId: 'kite' });
  const phone = await Phone.of(nana);
  await phone.press('Lists', 'Wishes', 'Sam’s wishes');
  await phone.see('Kite');
  expect(phone.shows(/save/i)).toBe(false);
});

test('a debit that reaches into savings says so first', async () => {
  const { jo, sam } = await samWith('60');
  await sam.saveGoal('40');
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Sam', 'Take away');
  await phone.control('Saved: £40.00');
  await phone.fill({ 'Amount (GBP)': '25', Reason: 'Broken vase' });
  await phone.press('Save');
  expect(await phone.answer('Take away')).toBe(
    'Take this from savings? £5.00 comes out of “Bike”.',
  );
  await phone.see('£35.00 saved, £15.00 to go');
});

test('a parent sets interest, and sees beforehand what it will pay', async () => {
  stage.setTime(before(new Date(), 40 * DAY));
  const { jo, sam } = await samWith('60');
  await sam.saveGoal('40');
  stage.setTime(null);
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Sam', 'Interest');
  await phone.fill({ 'Percent a month': '2,5' });
  await phone.see(/^Next: £1.00 on 1 /);
  await phone.press('Save');
  await phone.see('2.5% a month');
});
