import { NativeModules } from 'react-native';
import { paths } from '../../domain/paths';
import { addDays } from '../../domain/time/days';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { phoneStage } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = phoneStage();

async function phoneInChoreEditor() {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  await phone.press('Add chore');
  await phone.fill({ Title: 'Feed the cat' });
  return { jo, phone };
}

/** Presses a field, and stands in for the dialog that Android then shows. */
async function openDialog(phone: Phone, label: string, kind: 'Date' | 'Time') {
  const open: jest.Mock = NativeModules[`RNC${kind}Picker`].open;
  let settle: (result: object) => void;
  open.mockReset().mockReturnValue(new Promise((resolve) => (settle = resolve)));
  await phone.press(label);

  async function closeWith(result: object) {
    settle(result);
    await eventually(async () =>
      expect((await phone.control(label)).props.accessibilityState.expanded).toBe(false),
    );
  }
  return {
    open,
    cancel: () => closeWith({ action: 'dismissedAction' }),
    pick: (instant: string) =>
      closeWith({ action: `${kind.toLowerCase()}SetAction`, timestamp: Date.parse(instant) }),
  };
}

test('the day and the time that the dialogs give are saved', async () => {
  const { jo, phone } = await phoneInChoreEditor();
  const dueDate = addDays(stage.today, 3);
  await (await openDialog(phone, 'Day', 'Date')).pick(`${dueDate}T00:00Z`);
  await (await openDialog(phone, 'Due by', 'Time')).pick(`${stage.today}T07:45Z`);
  await phone.press('Save');

  await eventually(async () =>
    expect(await storedIn(jo, paths.chores)).toMatchObject([{ dueDate, dueTime: '07:45' }]),
  );
});

test('a cancelled dialog changes nothing', async () => {
  const { phone } = await phoneInChoreEditor();
  const shown = phone.texts();
  await (await openDialog(phone, 'Due by', 'Time')).cancel();
  expect(phone.texts()).toEqual(shown);
});

test('a dialog is not reset when the form behind it redraws', async () => {
  const { phone } = await phoneInChoreEditor();
  const { open } = await openDialog(phone, 'Day', 'Date');
  await phone.fill({ Title: 'Feed the dog' });
  expect(open.mock.calls).toMatchObject([[{ timeZoneName: 'UTC' }]]);
});
