import { range } from '../../domain/collections';
import { errorReportSchema } from '../../domain/errorReport';
import { parseInput } from '../../domain/input';
import { paths } from '../../domain/paths';
import { emptyWallet } from '../../domain/wallet/wallet';
import { createErrorReporter } from '../../src/data/resources/errorReports';
import type { Backend } from '../../src/data/server/backend';
import * as calls from '../../src/data/server/calls';
import { reportUncaughtErrors } from '../../src/services/errors';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage, writeAll } from '../support/scenes';

const stage = phoneStage();

describe('the reporter', () => {
  let call: jest.SpyInstance;
  beforeEach(() => {
    call = jest.spyOn(calls, 'call').mockResolvedValue(undefined);
  });
  afterEach(() => call.mockRestore());

  const newReporter = () => createErrorReporter({} as Backend, '1.1.0');

  test('sends where an error came from, and none of its message', async () => {
    const error = new TypeError('Buy the bike\n    at Halfords (aisle:3:4)');
    error.stack = `TypeError: ${error.message}\n    at ChoreRow (address at /var/Sams-iPhone/main.jsbundle:1:5230)`;
    await newReporter()({ kind: 'crash', error });
    expect(parseInput(errorReportSchema, call.mock.calls[0][2])).toEqual({
      kind: 'crash',
      platform: 'ios',
      appVersion: '1.1.0',
      command: null,
      errorName: 'TypeError',
      frames: ['ChoreRow:1:5230'],
    });
  });

  test('sends ten reports an hour', async () => {
    const report = newReporter();
    await Promise.all(range(50).map(() => report({ kind: 'crash', error: new Error() })));
    expect(call).toHaveBeenCalledTimes(10);
  });
});

test('a screen that crashes is reported', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const phone = await Phone.unboxed(stage);
  await phone.signInAs(sam);
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await writeAll(stage, paths.wallets(jo.householdId), [
    { ...emptyWallet(sam.id), points: 'not a number' },
  ]);
  phone.openApp();
  await phone.see('Something went wrong');
  reactLog.mockRestore();
  expect(phone.mishaps).toMatchObject([{ kind: 'crash' }]);
});

test('an uncaught error is reported before it ends the app', async () => {
  const events: string[] = [];
  ErrorUtils.setGlobalHandler(() => void events.push('ended'));
  reportUncaughtErrors(async () => void events.push('reported'));
  ErrorUtils.getGlobalHandler()(new Error(), true);
  await eventually(() => expect(events).toEqual(['reported', 'ended']));
});

test('a purchase that cannot be delivered is reported', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  phone.billing.unfinished.add({ receipt: 'unknown', accountToken: jo.householdId });
  await phone.restart();
  await eventually(() => expect(phone.mishaps).toMatchObject([{ kind: 'purchaseUndelivered' }]));
});
