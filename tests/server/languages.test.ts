import type { CommandInput } from '../../domain/commands';
import { unknownLocale, type Language } from '../../domain/words/locale';
import { translatorFor } from '../../domain/words/translator';
import { requestSignInCode } from '../../functions/src/accounts/signInCodes';
import { exportHistory } from '../../functions/src/export/exportHistory';
import { feedOf } from '../support/calendar';
import { familyOfFour, givePhone, parentAndChild, privateStage } from '../support/scenes';
import { codeMailedTo, memberOf, pushesTo } from '../support/stored';

const stage = privateStage();

const de = translatorFor('de');

async function remindedIn(locale: CommandInput<'setLanguage'>) {
  const jo = await stage.createHome();
  await givePhone(jo);
  await jo.send('setLanguage', locale);
  await jo.saveChore([jo], { reminderOffsetsMin: [0] });
  stage.setTime('2027-02-01T18:00Z');
  await stage.runJob('sendReminders');
  return (await pushesTo(jo))[0];
}

test.each([
  [{ language: 'en', region: 'US', uses24HourClock: null }, /Due today at 6:00\sPM$/],
  [{ language: 'en', region: 'US', uses24HourClock: true }, /Due today at 18:00$/],
  [{ language: 'de' }, /^Feed the cat \/ .*heute.*18:00/],
] as const)('a reminder for %j reads %s', async (locale, text) => {
  expect(await remindedIn(locale)).toMatch(text);
});

test('two parents hear of one request in their own languages', async () => {
  const { jo, alex, sam } = await familyOfFour(stage, { currency: 'EUR' });
  await alex.send('setLanguage', { language: 'de', region: 'DE' });
  for (const parent of [jo, alex]) await givePhone(parent);
  await jo.credit(sam, '5');
  await jo.send('saveReward', {
    rewardId: 'film',
    title: 'Pick the film',
    amount: '1.50',
    unit: 'money',
  });
  await sam.send('askForReward', { rewardId: 'film' });
  expect(await pushesTo(jo)).toEqual(['Sam would like to spend / Pick the film, €1.50']);
  expect(await pushesTo(alex)).toEqual([
    `${de('notices.wouldLikeToSpend', { name: 'Sam' })} / Pick the film, 1,50\u00a0€`,
  ]);
});

test('a choice holds in each of the account’s households', async () => {
  const jo = await stage.createHome();
  const elsewhere = await jo.createHome();
  await jo.send('setLanguage', { language: 'fr' });
  expect((await memberOf(elsewhere)).locale).toMatchObject({ language: 'fr', isChosen: true });
});

test('a new child’s feed is in the language of the parent who added them', async () => {
  const jo = await stage.createHome();
  await jo.send('setLanguage', { language: 'de' });
  const sam = await jo.addChild('Sam');
  await jo.saveChore([sam]);
  expect(await feedOf(sam)).toContain(`DESCRIPTION:${de('calendar.statuses.open')}`);
});

describe('a sign-in code', () => {
  async function mailTo(email: string, language: Language) {
    await requestSignInCode(stage.run, { email, locale: { ...unknownLocale, language } }, 'here');
    return (await stage.inbox()).mail[0].text;
  }

  const german = async (email: string) =>
    de('mail.signIn.text', { code: await codeMailedTo(stage, email), minutes: 10 });

  test('for a newcomer is in the language of their phone', async () => {
    expect(await mailTo('new@example.com', 'de')).toBe(await german('new@example.com'));
  });

  test('for an account is in its own', async () => {
    const jo = await stage.createHome();
    await jo.send('setLanguage', { language: 'de' });
    expect(await mailTo(jo.email!, 'en')).toBe(await german(jo.email!));
  });
});

describe('an export', () => {
  async function linesFor(language: Language, region: string) {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('adjustWallet', {
      memberId: sam.id,
      unit: 'money',
      amount: '-1234.50',
      reason: '=Vase',
    });
    await jo.send('setLanguage', { language, region });
    return (await jo.call(exportHistory, { kind: 'ledger' })).csv.split('\r\n');
  }

  test.each([
    ['de', 'DE', `;-1234,5;"GBP";"'=Vase"`],
    ['en', 'FR', `;-1234,5;"GBP";"'=Vase"`],
    ['de', 'CH', `;-1234.5;"GBP";"'=Vase"`],
    ['es', 'MX', `,-1234.5,"GBP","'=Vase"`],
    ['de', 'US', `,-1234.5,"GBP","'=Vase"`],
  ] as const)('in %s for %s has the cells %s', async (language, region, cells) => {
    expect((await linesFor(language, region))[1]).toContain(cells);
  });

  test('has its headings in the exporter’s language', async () => {
    expect((await linesFor('de', 'DE'))[0]).toContain(';"Betrag";');
  });
});
