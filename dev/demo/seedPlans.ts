import { addDays, type Day } from '../../domain/time/days';
import type { DemoFamily } from './demoFamily';

const dinners = [
  ['Fish and chips', 'Fish\nPotatoes\nPeas'],
  ['Spaghetti', 'Spaghetti\nTomatoes\nParmesan'],
  ['Pancakes', 'Eggs\nMilk\nFlour'],
] as const;

export async function seedPlans({ jo, alex, sam, mia }: DemoFamily): Promise<void> {
  const inDays = (count: number): Day => addDays(jo.stage.today, count);
  const allDay = { startTime: null, endTime: null };
  await jo.saveEvent([sam, alex], {
    picture: '⚽',
    place: 'The park',
    repeat: 'weekly',
    reminderMinutes: 60,
    notes: 'Bring shin pads and water.',
  });
  await jo.saveEvent([mia], {
    title: 'Sleepover at Zoe’s',
    picture: '🎉',
    dueDate: inDays(1),
    endTime: '10:00',
    extraDays: 1,
  });
  await jo.saveEvent([], {
    ...allDay,
    title: 'Nana’s birthday',
    picture: '🎂',
    dueDate: inDays(2),
    repeat: 'everyFewMonths',
    repeatEvery: 12,
  });
  for (const [index, [title, ingredients]] of dinners.entries())
    await jo.send('saveDinner', { day: inDays(index - 1), title, ingredients });
}
