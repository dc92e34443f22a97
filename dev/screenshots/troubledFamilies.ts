import { paths } from '../../domain/paths';
import type { Stage } from '../stage/stage';
import { tourEmails } from './tours/tour';

/** One in a zone that no phone knows, and one whose last free wish list is a removed child's. */
export async function seedTroubledFamilies(stage: Stage): Promise<void> {
  const { householdId } = await stage.createHome({ email: tourEmails.unknownZone });
  await stage.database
    .collection(paths.households)
    .doc(householdId)
    .update({ timeZone: 'Europe/New_Town' });

  const jo = await stage.createHome({ email: tourEmails.leftBehind });
  const sam = await jo.addChild('Sam');
  await sam.saveList({ type: 'wish', name: 'Sam’s wishes' });
  for (const name of ['Birthday', 'Christmas']) await jo.saveList({ type: 'wish', name });
  await jo.send('removeMember', { memberId: sam.id });
}
