import { readSettings } from '../../functions/src/settings';
import { captureServerLog } from '../support/serverLog';

test('missing settings stop the real server with their names', () => {
  captureServerLog();
  jest.replaceProperty(process, 'env', {
    SMTP_URL: 'smtp://127.0.0.1',
    SERVICE_ACCOUNT_KEY: '{}',
    APNS_KEY: 'key',
    APP_STORE_KEY: ' ',
    APP_ID: 'app',
  });
  expect(readSettings).toThrow(/^Missing settings: APP_STORE_KEY, MAIL_FROM, SUPPORT_ADDRESS/);
});
