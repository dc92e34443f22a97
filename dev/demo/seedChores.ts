import { randomUUID } from 'node:crypto';
import { routineFor } from '../../domain/chores/starterRoutines';
import { starterTerms } from '../../domain/chores/starters';
import { addDays, type Day } from '../../domain/time/days';
import { translatorFor } from '../../domain/words/translator';
import type { DemoFamily } from './demoFamily';

export async function seedChores(
  { jo, alex, sam, mia }: DemoFamily,
  firstDay: Day,
  today: Day,
): Promise<void> {
  const absenceId = randomUUID();
  await jo.send('saveTrip', {
    absenceId,
    memberId: null,
    from: addDays(today, 20),
    through: addDays(today, 24),
  });
  // Two days a fortnight, placed so that Mia is at home today.
  await jo.send('saveTwoHomes', { memberId: mia.id, from: firstDay, awayDays: [2, 3] });

  const points = (rewardAmount: string) => ({ rewardAmount, rewardUnit: 'points' }) as const;
  const checked = { requiresApproval: true, reminderOffsetsMin: [30] };
  await jo.saveChore([sam], {
    title: 'Tidy the toys',
    picture: '🧸',
    repeat: 'daily',
    dueTime: '18:30',
    ...points('2'),
  });
  await jo.saveChore([sam], {
    title: 'Feed the cat',
    picture: '🐱',
    repeat: 'daily',
    dueTime: '07:45',
    rewardAmount: '0.20',
    notes: 'Half a tin, and fresh water.',
  });
  await jo.saveChore([sam, mia], {
    title: 'Set the table',
    picture: '🍽️',
    repeat: 'daily',
    sharing: 'turns',
    dueTime: '17:30',
    ...points('3'),
  });
  await jo.saveChore([mia], {
    title: 'Practise piano',
    picture: '🎹',
    repeat: 'chosenDays',
    repeatDays: [1, 2, 4],
    dueTime: '16:30',
    ...points('5'),
  });
  await jo.saveChore([mia], {
    title: 'Tidy the bedroom',
    picture: '✨',
    repeat: 'weekly',
    dueTime: '12:00',
    rewardAmount: '1.50',
    ...checked,
  });
  await jo.saveChore([mia, sam], {
    title: 'Water the plants',
    picture: '🌱',
    repeat: 'everyFewDays',
    repeatEvery: 4,
    sharing: 'firstCome',
    rewardAmount: '0.50',
    ...checked,
  });
  await jo.saveChore([alex], {
    title: 'Take out the bins',
    picture: '🗑️',
    repeat: 'weekly',
    dueTime: '20:00',
    rewardAmount: '0',
  });
  await jo.saveChore([mia], {
    title: 'Wash the car',
    picture: '🚗',
    dueDate: addDays(today, 9),
    dueTime: '11:00',
    rewardAmount: '4',
    ...checked,
  });
  await jo.saveChore([mia], {
    title: 'Sweep the leaves',
    picture: '🍂',
    dueDate: today,
    isOptional: true,
    ...checked,
  });
  await jo.saveChore([alex, jo], {
    title: 'Change the sheets',
    picture: '🛏️',
    repeat: 'afterDone',
    repeatEvery: 10,
    dueDate: addDays(today, 2),
    sharing: 'turns',
    rewardAmount: '0',
  });
  await jo.send('saveAllowance', {
    memberId: mia.id,
    amount: '2',
    unit: 'money',
    period: 'weekly',
    weekday: 6,
    dayOfMonth: 1,
  });
}

export async function seedRoutines({ jo, sam, mia }: DemoFamily): Promise<void> {
  for (const [child, age] of [
    [sam, '3to5'],
    [mia, '9to12'],
  ] as const) {
    for (const name of ['morning', 'bedtime'] as const) {
      const routine = routineFor(name, age, translatorFor('en'));
      await jo.saveChore([child], {
        ...routine,
        ...starterTerms(routine, { rewardMode: 'both', approvalByDefault: true }),
      });
    }
  }
}
