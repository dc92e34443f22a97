import { HOUR, SECOND } from '../../domain/time/durations';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { ledgerOf, occurrenceOf } from '../support/stored';

const stage = phoneStage();

async function justTicked(ticker: 'sam' | 'jo' = 'sam') {
  const family = await parentAndChild(stage);
  const { jo, sam } = family;
  await jo.send('setPin', { memberId: jo.id, pin: '9999' });
  await jo.saveChore([sam]);
  const homeworkId = await jo.saveChore([sam], { title: 'Homework', requiresApproval: true });
  const phone = await Phone.of(family[ticker]);
  await phone.press('Feed the cat, for Sam');
  await phone.control('Undo Feed the cat');
  return { ...family, phone, homeworkId };
}

/** Runs a test in which the four seconds never pass, however slow the machine. */
function withTheWaitFrozen(steps: () => Promise<void>) {
  return async () => {
    const start = globalThis.setTimeout;
    const timers = jest
      .spyOn(globalThis, 'setTimeout')
      .mockImplementation((action, delay, ...rest) =>
        start(action, delay === 4 * SECOND ? HOUR : delay, ...rest),
      );
    await steps().finally(() => timers.mockRestore());
  };
}

test('a tick that is left alone is paid after a few seconds', async () => {
  const { phone } = await justTicked();
  await phone.see('£1.00');
  expect(phone.offers('Undo Feed the cat')).toBe(false);
});

test(
  'a tick that is undone pays nothing',
  withTheWaitFrozen(async () => {
    const { sam, phone } = await justTicked();
    await phone.press('Undo Feed the cat');
    await phone.synced();
    await phone.seeNo('Approved');
    expect(await ledgerOf(sam)).toEqual([]);
  }),
);

test(
  'a tick that can be undone holds up no other',
  withTheWaitFrozen(async () => {
    const { sam, phone, homeworkId } = await justTicked();
    await phone.press('Homework, for Sam');
    await eventually(async () =>
      expect((await occurrenceOf(sam, homeworkId)).status).toBe('submitted'),
    );
    expect(await ledgerOf(sam)).toEqual([]);
  }),
);

test(
  'leaving the app sends it at once',
  withTheWaitFrozen(async () => {
    const { phone } = await justTicked();
    phone.setAppState('background');
    await phone.see('£1.00');
  }),
);

test(
  'a restart sends it at once',
  withTheWaitFrozen(async () => {
    const { sam, phone } = await justTicked();
    await phone.restart();
    await eventually(async () => expect(await ledgerOf(sam)).toEqual(['reward 1.00']));
  }),
);

test(
  'a hand-over sends it at once',
  withTheWaitFrozen(async () => {
    const { phone } = await justTicked('jo');
    await phone.press('Hand the phone over', 'Sam');
    await phone.fill({ 'PIN for Sam': '1234' });
    await phone.press('Let’s go');
    await phone.see('£1.00');
  }),
);
