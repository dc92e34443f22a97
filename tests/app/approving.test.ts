import type { Person } from '../../dev/stage/person';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { allow, familyOfFour, parentAndChild, phoneStage } from '../support/scenes';
import { balanceOf, ledgerOf } from '../support/stored';

const stage = phoneStage();

async function submit(parent: Person, child: Person, titles: string[]) {
  for (const title of titles)
    await child.tick(await parent.saveChore([child], { title, requiresApproval: true }));
}

test('twelve ticks from three children are approved in six taps', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const children = { Sam: sam, Mia: mia, Leo: await jo.addChild('Leo') };
  for (const child of Object.values(children))
    await submit(jo, child, ['Bed', 'Bag', 'Teeth', 'Toys']);
  const phone = await Phone.of(jo);
  await phone.see('Approve all 4 · £4.00');
  for (const name of Object.keys(children)) {
    await phone.press(`Approve all for ${name}`);
    await phone.answer('Approve');
  }
  await phone.seeNo('To approve');
  expect(await Promise.all(Object.values(children).map((child) => balanceOf(child)))).toEqual([
    '4.00',
    '4.00',
    '4.00',
  ]);
});

test('Approve all leaves a tick that arrives while its question is open', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await submit(jo, sam, ['Bed', 'Bag']);
  const phone = await Phone.of(jo);
  await phone.press('Approve all for Sam');
  await submit(jo, sam, ['Toys']);
  await phone.control('Approve Toys for Sam');
  expect(await phone.answer('Approve')).toBe('Approve 2 chores for Sam? This pays £2.00.');
  await eventually(async () => expect(await balanceOf(sam)).toBe('2.00'));
});

test('an approved row keeps its place for a moment, without its button', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await submit(jo, sam, ['Bed', 'Toys']);
  const phone = await Phone.of(jo);
  const rows = () =>
    phone.screen.getAllByLabelText(/^Review /).map(({ props }) => props.accessibilityLabel);
  await phone.press('Approve Bed for Sam');
  await eventually(() => expect(phone.offers('Approve Bed for Sam')).toBe(false));
  expect(rows()).toEqual(['Review Bed', 'Review Toys']);
  await eventually(() => expect(rows()).toEqual(['Review Toys']));
});

test('an approval is refused if a child has raised the reward meanwhile', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await allow(jo, sam, 'assignChores');
  const choreId = await sam.saveChore([sam], { rewardAmount: '0.50' });
  await sam.tick(choreId);
  const phone = await Phone.of(jo);
  await phone.press('Review Feed the cat', 'Approve with a note');
  await sam.send('takeBackTick', sam.occurrence(choreId));
  await sam.send('saveChore', { choreId, rewardAmount: '500' });
  await sam.tick(choreId);
  await phone.press('Approve');
  await phone.see(/^The reward has changed since you saw it/);
  expect(await ledgerOf(sam)).toEqual([]);
});
