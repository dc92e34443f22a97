import type { Gateways } from '../../functions/src/gateways/gateways';
import { FIRST_LINE_OF_KEY, realGateways } from '../support/outside/realGateways';

const destination = { screen: 'today', householdId: 'home' } as const;
const notification = { title: 'Feed the cat', body: 'Due today', destination };

/** Uses every gateway once, and gives the message of each that fails. */
async function failuresOf(gateways: Gateways) {
  const uses = {
    mail: () => gateways.mailer.send({ to: 'jo@example.com', subject: 'Hello', text: 'Hello' }),
    apns: () => gateways.pushSenders.ios.send('abc123', notification),
    fcm: () => gateways.pushSenders.android.send('abc123', notification),
    appStore: () => gateways.stores.ios.lookUp('1000'),
    playStore: () => gateways.stores.android.lookUp('1000'),
    reports: async () => gateways.supportAddress,
    feed: async () => gateways.calendarFeedUrl,
  };
  const failures: Record<string, string> = {};
  for (const [name, attempt] of Object.entries(uses))
    await attempt().catch((error: Error) => (failures[name] = error.message));
  return failures;
}

test.each([
  ['APNS_KEY', 'malformed', FIRST_LINE_OF_KEY, ['apns']],
  ['APP_STORE_KEY', 'malformed', FIRST_LINE_OF_KEY, ['appStore']],
  ['SERVICE_ACCOUNT_KEY', 'malformed', '{ "private_key": secret', ['fcm', 'playStore']],
  ['SMTP_URL', 'malformed', 'smtp://jo:pass#word@127.0.0.1', ['mail']],
  ['CALENDAR_FEED_URL', 'malformed', 'calendarFeed', ['feed']],
  ['APNS_KEY_ID', 'missing', ' ', ['apns']],
  ['SUPPORT_ADDRESS', 'missing', '', ['reports']],
])(
  'when %s is %s, only what needs it fails, by its name and not its value',
  async (name, fault, value, stopped) => {
    const { gateways } = await realGateways({ [name]: value });
    expect(await failuresOf(gateways)).toEqual(
      Object.fromEntries(stopped.map((gateway) => [gateway, `The setting ${name} is ${fault}`])),
    );
  },
);
