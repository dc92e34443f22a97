import { addDays } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import { HOME_ZONE } from '../stage/person';
import { Stage } from '../stage/stage';
import type { DemoFamily } from './demoFamily';
import { liveThrough } from './liveThrough';
import { demoEmails, PARENT_PIN } from './logins';
import { seedChores } from './seedChores';
import { seedPlans } from './seedPlans';
import { seedSharing } from './seedSharing';
import { seedSpending } from './seedSpending';

const DAYS_OF_HISTORY = 8 * 7;

/** Lives through eight weeks on the real handlers, so that every figure agrees with every other. */
export async function seedDemoFamily(stage: Stage): Promise<DemoFamily> {
  const today = stage.today;
  const firstDay = addDays(today, -DAYS_OF_HISTORY);
  stage.setTime(instantOf(firstDay, '07:00', HOME_ZONE));

  const jo = await stage.createHome({
    name: 'The Robins',
    email: demoEmails.owner,
    rewardMode: 'both',
  });
  const alex = await jo.invite('parent', 'Alex', await stage.createAccount(demoEmails.coParent));
  const sam = await jo.addChild('Sam');
  stage.setTime(instantOf(firstDay, '07:01', HOME_ZONE));
  const mia = await jo.addChild('Mia');
  const nana = await stage.createHome({
    name: 'Nana & Pops',
    displayName: 'Nana',
    email: demoEmails.grandparent,
  });
  const family = { jo, alex, sam, mia, nana };

  for (const parent of [jo, alex])
    await parent.send('setPin', { memberId: parent.id, pin: PARENT_PIN });
  await jo.send('updateProfile', { memberId: sam.id, face: '🦊' });
  await jo.send('updateProfile', { memberId: mia.id, face: '🐰' });
  await jo.buyPremium();
  await seedChores(family, firstDay, today);
  await liveThrough(family, firstDay, today);
  stage.setTime(null);
  await seedPlans(family);
  await seedSpending(family);
  await seedSharing(family);
  return family;
}
