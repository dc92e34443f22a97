import * as sharing from '../../src/services/shareFile';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage, stepsNamed } from '../support/scenes';

const shareCsv = jest.spyOn(sharing, 'shareCsv').mockResolvedValue();

const stage = phoneStage();

test('the chore history that a parent shares has each rejection with its note', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { requiresApproval: true });
  for (const note of ['Water too', 'Wash the bowl']) {
    await sam.tick(choreId);
    await jo.send('reviewChore', { ...sam.occurrence(choreId), verdict: 'reject', note });
  }
  await (await Phone.of(jo)).press('Family', 'Settings', 'Export', 'Share chore history');
  await eventually(() =>
    expect(shareCsv).toHaveBeenCalledWith(
      `chorelark-chores-${stage.today}.csv`,
      expect.stringMatching(/"rejected".*"Water too".*"rejected".*"Wash the bowl"/s),
    ),
  );
});

test('a routine is one line of the chore history', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], {
    title: 'Bedtime',
    steps: stepsNamed('Bath', 'Story'),
  });
  for (const stepId of ['Bath', 'Story'])
    await sam.send('tickStep', { ...sam.occurrence(choreId), stepId, done: true });
  await (await Phone.of(jo)).press('Family', 'Settings', 'Export', 'Share chore history');
  await eventually(() =>
    expect(shareCsv.mock.lastCall?.[1].match(/"Bedtime","\w+"/g)).toEqual(['"Bedtime","approved"']),
  );
});

test('the file is named in the exporter’s language', async () => {
  const { jo } = await parentAndChild(stage);
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Español', 'Exportar', 'Compartir historial de tareas');
  await eventually(() =>
    expect(shareCsv).toHaveBeenCalledWith(
      `chorelark-tareas-${stage.today}.csv`,
      expect.any(String),
    ),
  );
});
