import { reportError } from '../../functions/src/accounts/reportError';
import { outcomeOf } from '../support/outcomes';
import { privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';

const stage = privateStage();

const report = {
  kind: 'crash',
  platform: 'ios',
  appVersion: '1.1.0',
  command: null,
  errorName: 'TypeError',
  frames: ['ChoreRow:1:5230'],
};

test('ten reports an hour from one network reach the log', async () => {
  const log = captureServerLog();
  for (let sent = 0; sent < 12; sent += 1) await outcomeOf(reportError(stage.run, report, 'home'));
  expect(log).toHaveLength(10);
});

test('a report has no room for a sentence', async () => {
  const wordy = { ...report, frames: ['Buy the surprise bike'] };
  expect(await outcomeOf(reportError(stage.run, wordy, 'home'))).toBe('invalidInput');
});
