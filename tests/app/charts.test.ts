import { HOME_ZONE, Person } from '../../dev/stage/person';
import { addDays } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';

const stage = phoneStage();

/** Every child does the same chores: two last week and one today, for 1.10 each. */
async function equalChildren(names: string[]) {
  const today = stage.today;
  stage.setTime(instantOf(addDays(today, -7), '09:00', HOME_ZONE));
  const jo = await stage.createHome();
  await jo.buyPremium();
  const children: Person[] = [];
  for (const name of names) children.push(await jo.addChild(name));
  for (const time of [stage.now, stage.now, null]) {
    stage.setTime(time);
    const choreId = await jo.saveChore(children, { rewardAmount: '1.10' });
    for (const child of children) await child.tick(choreId);
  }
  return { jo, children };
}

async function openCharts(person: Person, measure: string) {
  const phone = await Phone.of(person);
  await phone.press('Charts', measure);
  return phone;
}

test('six children who earned the same each have their own values and total', async () => {
  const { jo } = await equalChildren(['Ada', 'Ben', 'Cy', 'Dee', 'Eli', 'Flo']);
  const phone = await openCharts(jo, 'Money');
  await phone.see('Money earned (GBP)');
  for (const text of ['2.20', '1.10', '£3.30 in all'])
    expect(phone.screen.getAllByText(text)).toHaveLength(6);
});

test('a screen reader hears each week with its date', async () => {
  const { children } = await equalChildren(['Sam']);
  const phone = await openCharts(children[0], 'Chores');
  expect(
    phone.offers(
      /^Sam, week by week\.( Week of [\w ]+: nothing due\.){6}( Week of [\w ]+: 100%\.){2}$/,
    ),
  ).toBe(true);
});

test('points are charted once some were earned, though chores earn money', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.buyPremium();
  await sam.tick(await jo.saveChore([sam], { rewardAmount: '1200', rewardUnit: 'points' }));
  const phone = await openCharts(sam, 'Points');
  await phone.see('1,200 points in all');
});

test('after a change of currency, the money chart says what it leaves out', async () => {
  const {
    jo,
    children: [sam],
  } = await equalChildren(['Sam']);
  await jo.send('recordPayout', { memberId: sam.id, unit: 'money', amount: '3.30' });
  await jo.send('updateHousehold', { currency: 'EUR' });
  const phone = await openCharts(jo, 'Money');
  await phone.see('Money from before the change of currency is left out.');
});
