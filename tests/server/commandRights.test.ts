import { Person } from '../../dev/stage/person';
import { commandNames, type CommandName } from '../../domain/commands';
import { permissionNames } from '../../domain/family/member';
import { everyCommand } from '../support/everyCommand';
import { outcomeOf } from '../support/outcomes';
import { allow, familyOfFour, privateStage } from '../support/scenes';

// A refused command changes nothing, so one household serves the whole file.
const stage = privateStage({ keepsData: true });

let samples: Awaited<ReturnType<typeof everyCommand>>;
let people: Record<'jo' | 'sibling' | 'powerlessParent' | 'removedParent' | 'stranger', Person>;

beforeAll(async () => {
  const { jo, sam, mia, alex } = await familyOfFour(stage);
  for (const permission of permissionNames) await allow(jo, alex, permission, false);
  const removedParent = await jo.invite('parent', 'Gone');
  await jo.send('removeMember', { memberId: removedParent.id });
  people = {
    jo,
    sibling: mia,
    powerlessParent: alex,
    removedParent,
    stranger: new Person(stage, 'stranger', null, jo.householdId),
  };
  samples = await everyCommand(jo, sam);
});

test.each(commandNames)('%s is refused for each role without the right', async (name) => {
  const { needs, input } = samples[name];
  const reason = needs === 'owner' ? 'ownerOnly' : 'notPermitted';
  const expected = {
    stranger: 'notMember',
    removedParent: 'notMember',
    ...(needs !== 'member' && { sibling: reason }),
    ...(needs !== 'member' && needs !== 'parent' && { powerlessParent: reason }),
  };
  const outcomes: Record<string, string> = {};
  for (const role of Object.keys(expected) as (keyof typeof expected)[])
    outcomes[role] = await outcomeOf(people[role].send(name, input));
  expect(outcomes).toEqual(expected);
});

test('the same commands all succeed for those who have the right', async () => {
  const refused = [];
  for (const [name, { input, by = people.jo }] of Object.entries(samples)) {
    const outcome = await outcomeOf(by.send(name as CommandName, input));
    if (outcome !== 'done') refused.push(`${name}: ${outcome}`);
  }
  expect(refused).toEqual([]);
});
