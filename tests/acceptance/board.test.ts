import { fireEvent } from '@testing-library/react-native/pure';
import { HOME_ZONE } from '../../dev/stage/person';
import { routineFor } from '../../domain/chores/starterRoutines';
import { addDays } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import { translatorFor } from '../../domain/words/translator';
import { eventually } from '../support/eventually';
import { setClock, TABLET, turnIntoBoard, withScreenSize } from '../support/phone/board';
import { Phone } from '../support/phone/phone';
import { parentAndChild, parentAndTwoChildren, sharedStage, stepsNamed } from '../support/scenes';
import { diaryOf, ledgerOf } from '../support/stored';

const stage = sharedStage();
withScreenSize(TABLET);

test('eight taps give three children their routines on a board, on the free plan', async () => {
  const { jo } = await parentAndTwoChildren(stage);
  await jo.addChild('Leo');
  const tablet = await Phone.of(jo);
  await tablet.press('Add routines', 'Leo is 3–5', 'Morning', 'Bedtime', 'Save');
  await tablet.seeNo('Save');
  await turnIntoBoard(tablet);
  setClock(tablet, addDays(stage.today, 1), '07:00');
  await eventually(() =>
    expect(tablet.screen.getAllByLabelText(/^(Morning|Bedtime), for/)).toHaveLength(6),
  );
});

test('three children share an offline board through a restart and a midnight, and each routine counts once', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  const leo = await jo.addChild('Leo');
  const yesterday = addDays(stage.today, -1);
  stage.setTime(instantOf(yesterday, '06:00', HOME_ZONE));
  // So late that another test's job cannot mark yesterday's as missed.
  const bedtime = {
    title: 'Bedtime',
    repeat: 'daily',
    dueTime: '23:59',
    steps: stepsNamed('Wash', 'Dress'),
  } as const;
  await jo.saveChore([sam, mia], bedtime);
  const leos = await jo.saveChore([leo], { ...bedtime, requiresApproval: true });
  stage.setTime(null);

  const tablet = await Phone.of(jo);
  setClock(tablet, yesterday, '20:59');
  await turnIntoBoard(tablet);
  const eachDoes = (step: string) =>
    tablet.press(...['Mia', 'Leo', 'Sam'].map((name) => `${step}, for ${name}`));
  tablet.goOffline();
  await eachDoes('Wash');
  await tablet.restart();
  await eachDoes('Dress');
  await tablet.restart();
  await tablet.see('2 of 2');
  setClock(tablet, stage.today, '20:59');
  await tablet.see('0 of 2');
  await eachDoes('Dress');
  await eachDoes('Wash');
  await tablet.control('2-day streak');

  tablet.wire.repliesToLose = 2;
  tablet.goOnline();
  await tablet.synced();
  expect(await ledgerOf(sam)).toEqual(['reward 1.00', 'reward 1.00']);
  expect(await ledgerOf(mia)).toEqual(['reward 1.00', 'reward 1.00']);
  expect(await diaryOf(leo, leos, 2)).toEqual([
    `${yesterday} Leo submitted`,
    `${stage.today} Leo submitted`,
  ]);
});

test('a child whose Today is in pictures does a routine with one tap on each', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const morning = routineFor('morning', '3to5', translatorFor('en'));
  await jo.saveChore([sam], morning);
  await jo.send('updateProfile', { memberId: sam.id, showsPictures: true });
  const phone = await Phone.of(sam);
  setClock(phone, stage.today, '07:00');
  for (const [index, { picture }] of morning.steps.entries()) {
    await phone.see(`${index} of ${morning.steps.length}`);
    await phone.see(picture!);
    fireEvent.press(phone.screen.getByText(picture!));
  }
  await phone.hear('All done, Sam!');
  await phone.synced();
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});
