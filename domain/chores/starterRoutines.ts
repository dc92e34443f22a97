import type { Repeat } from '../schedule/schedule';
import type { Time } from '../time/zones';
import type { Translate } from '../words/translator';
import type { AgeGroup, Starter } from './starters';
import type { Step } from './steps';

/** The app has a title for each name. Old tablets have no emoji newer than Unicode 11. */
export const stepPictures = {
  toilet: '🚽',
  getDressed: '👕',
  breakfast: '🥣',
  brushTeeth: '🦷',
  shoesOn: '👟',
  makeBed: '🛏️',
  packBag: '🎒',
  washFace: '🧼',
  shower: '🚿',
  hangCoat: '🧥',
  shoesAway: '👟',
  washHands: '🧼',
  snack: '🍎',
  unpackBag: '🎒',
  homework: '✏️',
  read: '📖',
  tidyToys: '🧸',
  bath: '🛁',
  pyjamas: '👚',
  story: '📖',
  clothesInBasket: '🧺',
  screensOff: '📵',
  setAlarm: '⏰',
};

interface StarterRoutine {
  picture: string;
  repeat: Repeat;
  byAge: Record<AgeGroup, { dueTime: Time; steps: (keyof typeof stepPictures)[] }>;
}

export const routineNames = ['morning', 'afterSchool', 'bedtime'] as const;
export type RoutineName = (typeof routineNames)[number];

export const starterRoutines: Record<RoutineName, StarterRoutine> = {
  morning: {
    picture: '☀️',
    repeat: 'daily',
    byAge: {
      '3to5': { dueTime: '08:00', steps: ['toilet', 'getDressed', 'breakfast', 'brushTeeth'] },
      '6to8': {
        dueTime: '08:00',
        steps: ['makeBed', 'getDressed', 'breakfast', 'brushTeeth', 'shoesOn'],
      },
      '9to12': {
        dueTime: '08:00',
        steps: ['makeBed', 'washFace', 'getDressed', 'breakfast', 'brushTeeth'],
      },
      '13up': { dueTime: '08:00', steps: ['makeBed', 'shower', 'breakfast', 'brushTeeth'] },
    },
  },
  afterSchool: {
    picture: '🏠',
    repeat: 'weekdays',
    byAge: {
      '3to5': { dueTime: '16:30', steps: ['shoesAway', 'hangCoat', 'washHands', 'snack'] },
      '6to8': { dueTime: '17:00', steps: ['shoesAway', 'washHands', 'unpackBag', 'snack', 'read'] },
      '9to12': {
        dueTime: '17:30',
        steps: ['shoesAway', 'washHands', 'unpackBag', 'snack', 'homework'],
      },
      '13up': { dueTime: '18:00', steps: ['shoesAway', 'unpackBag', 'snack', 'homework'] },
    },
  },
  bedtime: {
    picture: '🌙',
    repeat: 'daily',
    byAge: {
      '3to5': { dueTime: '19:00', steps: ['bath', 'pyjamas', 'brushTeeth', 'toilet', 'story'] },
      '6to8': {
        dueTime: '19:30',
        steps: ['tidyToys', 'bath', 'pyjamas', 'brushTeeth', 'toilet', 'story'],
      },
      '9to12': {
        dueTime: '20:30',
        steps: ['packBag', 'shower', 'clothesInBasket', 'brushTeeth', 'read'],
      },
      '13up': {
        dueTime: '21:30',
        steps: ['packBag', 'clothesInBasket', 'brushTeeth', 'setAlarm', 'screensOff'],
      },
    },
  },
};

/** A starter in someone's language. */
export interface WordedStarter extends Starter {
  title: string;
  steps: Step[];
}

export function routineFor(name: RoutineName, age: AgeGroup, t: Translate): WordedStarter {
  const { picture, repeat, byAge } = starterRoutines[name];
  const { dueTime, steps } = byAge[age];
  return {
    age,
    picture,
    repeat,
    dueTime,
    title: t(`chores.routines.${name}`),
    steps: steps.map((id) => ({
      id,
      title: t(`chores.routineSteps.${id}`),
      picture: stepPictures[id],
    })),
  };
}
