import type { Household } from '../family/household';
import type { Repeat } from '../schedule/schedule';
import type { Time } from '../time/zones';
import { mainUnit, unitsOf } from '../wallet/wallet';
import type { ChoreReward } from './chore';

export const ageGroups = ['3to5', '6to8', '9to12', '13up'] as const;
export type AgeGroup = (typeof ageGroups)[number];

export interface Starter {
  age: AgeGroup;
  picture: string;
  repeat: Repeat;
  dueTime: Time;
}

/** Chores to start from. The app has a title for each name. */
export const starters = {
  tidyToys: { age: '3to5', picture: '🧸', repeat: 'daily', dueTime: '18:00' },
  brushTeeth: { age: '3to5', picture: '🦷', repeat: 'daily', dueTime: '19:00' },
  getDressed: { age: '3to5', picture: '👕', repeat: 'daily', dueTime: '08:00' },
  shoesAway: { age: '3to5', picture: '👟', repeat: 'daily', dueTime: '17:00' },
  booksAway: { age: '3to5', picture: '📚', repeat: 'daily', dueTime: '19:00' },
  clothesInBasket: { age: '3to5', picture: '🧺', repeat: 'daily', dueTime: '19:00' },
  matchSocks: { age: '3to5', picture: '🧦', repeat: 'weekly', dueTime: '17:00' },
  makeBed: { age: '6to8', picture: '🛏️', repeat: 'daily', dueTime: '08:00' },
  setTable: { age: '6to8', picture: '🍽️', repeat: 'daily', dueTime: '17:30' },
  feedPet: { age: '6to8', picture: '🐱', repeat: 'daily', dueTime: '17:00' },
  packBag: { age: '6to8', picture: '🎒', repeat: 'weekdays', dueTime: '07:45' },
  waterPlants: { age: '6to8', picture: '🌱', repeat: 'weekly', dueTime: '17:00' },
  read: { age: '6to8', picture: '📖', repeat: 'daily', dueTime: '19:00' },
  wipeTable: { age: '6to8', picture: '🧽', repeat: 'daily', dueTime: '18:30' },
  haveBath: { age: '6to8', picture: '🛁', repeat: 'daily', dueTime: '18:45' },
  emptyDishwasher: { age: '9to12', picture: '🥣', repeat: 'daily', dueTime: '17:00' },
  homework: { age: '9to12', picture: '✏️', repeat: 'weekdays', dueTime: '17:00' },
  takeOutBins: { age: '9to12', picture: '🗑️', repeat: 'weekly', dueTime: '19:00' },
  sortRecycling: { age: '9to12', picture: '♻️', repeat: 'weekly', dueTime: '18:00' },
  sweepFloor: { age: '9to12', picture: '🧹', repeat: 'weekly', dueTime: '18:00' },
  practiseMusic: { age: '9to12', picture: '🎹', repeat: 'weekdays', dueTime: '16:30' },
  packLunch: { age: '9to12', picture: '🥪', repeat: 'weekdays', dueTime: '07:30' },
  tidyRoom: { age: '9to12', picture: '✨', repeat: 'weekly', dueTime: '18:00' },
  walkDog: { age: '13up', picture: '🐕', repeat: 'daily', dueTime: '17:00' },
  cookDinner: { age: '13up', picture: '🍳', repeat: 'weekly', dueTime: '18:00' },
  doLaundry: { age: '13up', picture: '👖', repeat: 'weekly', dueTime: '18:00' },
  cleanBathroom: { age: '13up', picture: '🚿', repeat: 'weekly', dueTime: '18:00' },
  helpShopping: { age: '13up', picture: '🛒', repeat: 'weekly', dueTime: '17:00' },
  tidyGarden: { age: '13up', picture: '🍂', repeat: 'weekly', dueTime: '16:00' },
  washCar: { age: '13up', picture: '🚗', repeat: 'monthly', dueTime: '16:00' },
} satisfies Record<string, Starter>;

export type StarterName = keyof typeof starters;

export const starterNames = Object.keys(starters) as StarterName[];

/** What comes round most days pays a little, in points if there are any, and no parent checks it. */
export function starterTerms(
  { repeat }: Starter,
  { rewardMode, approvalByDefault }: Pick<Household, 'rewardMode' | 'approvalByDefault'>,
): ChoreReward & { requiresApproval: boolean } {
  const isEveryday = repeat === 'daily' || repeat === 'weekdays';
  const amounts = isEveryday ? { money: '0.20', points: '2' } : { money: '1.00', points: '10' };
  const rewardUnit =
    isEveryday && unitsOf(rewardMode).includes('points') ? 'points' : mainUnit(rewardMode);
  return {
    rewardAmount: amounts[rewardUnit],
    rewardUnit,
    requiresApproval: approvalByDefault && !isEveryday,
  };
}
