import type { Occurrence } from '../../domain/chores/occurrence';
import { paths } from '../../domain/paths';
import { addDays, daysBetween, type Day } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import { digestOf } from '../../functions/src/core/secrets';
import { matching } from '../../functions/src/database/documents';
import { HOME_ZONE, Person } from '../stage/person';
import type { DemoFamily } from './demoFamily';
import { seedRoutines } from './seedChores';

/** The same on every run, and rarer as the weeks go by. */
function isForgotten({ title, dueDate }: Occurrence, firstDay: Day): boolean {
  const age = daysBetween(firstDay, dueDate);
  return age < 50 && parseInt(digestOf(`${title} ${age}`).slice(0, 4), 16) % 100 < 40 - 0.6 * age;
}

async function doChores(family: DemoFamily, day: Day, firstDay: Day): Promise<void> {
  const { jo } = family;
  const due = await jo.stage.database.list(
    paths.occurrences(jo.householdId),
    matching({ dueDate: day }),
  );
  const oneOfEach = new Map(due.map((occurrence) => [occurrence.choreId, occurrence])).values();
  for (const occurrence of oneOfEach) {
    if (isForgotten(occurrence, firstDay)) continue;
    const { status } = await jo.send('tickChore', { occurrenceId: occurrence.id });
    if (status === 'submitted')
      await jo.send('reviewChore', { occurrenceId: occurrence.id, verdict: 'approve' });
  }
}

export async function liveThrough(family: DemoFamily, firstDay: Day, today: Day): Promise<void> {
  const { jo, sam, mia } = family;
  const { stage } = jo;
  const challenge = (child: Person, targetCount: number, days: number): Promise<unknown> =>
    jo.send('startChallenge', {
      memberId: child.id,
      targetCount,
      lastDay: addDays(stage.today, days),
      bonusAmount: '2',
      unit: 'money',
    });
  const eventsByDaysAgo: Record<number, () => Promise<unknown>> = {
    45: () => jo.credit(sam, '20'),
    44: () => sam.saveGoal('15', { title: 'A big bike', picture: '🚲', sharePercent: 25 }),
    43: () => jo.send('setInterest', { memberId: sam.id, percent: '2.5' }),
    30: () => challenge(mia, 5, 10),
    21: () => jo.send('recordPayout', { memberId: mia.id, unit: 'money', amount: '8' }),
    12: () => jo.credit(sam, '5'),
    5: () => challenge(sam, 20, 9),
    3: () => challenge(mia, 12, 13),
    1: () => seedRoutines(family),
  };

  for (let day = firstDay; day < today; day = addDays(day, 1)) {
    stage.setTime(instantOf(day, '17:10', HOME_ZONE));
    await stage.runJob('payAllowances');
    await eventsByDaysAgo[daysBetween(day, today)]?.();
    await doChores(family, day, firstDay);
  }
  await jo.saveChore([family.alex], {
    title: 'Return the library books',
    picture: '📚',
    rewardAmount: '0',
  });

  stage.setTime(null);
  for (const job of ['markMissed', 'extendSeries', 'sendReminders', 'payAllowances'] as const)
    await stage.runJob(job);
  const todays = await stage.database.list(
    paths.occurrences(jo.householdId),
    matching({ dueDate: today }),
  );
  for (const { id: occurrenceId, steps } of todays.filter(({ dueTime }) => dueTime <= '12:00')) {
    if (steps.length === 0) await jo.send('tickChore', { occurrenceId });
    for (const step of steps.slice(0, Math.ceil(steps.length / 2)))
      await jo.send('tickStep', { occurrenceId, stepId: step.id, done: true });
  }
}
