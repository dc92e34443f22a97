import {
  routineNames,
  starterRoutines,
  stepPictures,
} from '../../../domain/chores/starterRoutines';
import { starterNames, starters } from '../../../domain/chores/starters';
import { union } from '../../../domain/collections';

const others = [
  '👗',
  '🧢',
  '🧤',
  '👓',
  '💇',
  '🧴',
  '🧻',
  '💊',
  '💧',
  '🥛',
  '🥕',
  '🍞',
  '🍪',
  '🥄',
  '🐰',
  '🐹',
  '🐟',
  '🐔',
  '🐴',
  '🌻',
  '⚽',
  '🏊',
  '🚲',
  '🎸',
  '🎨',
  '🧩',
  '🧮',
  '💻',
  '🔌',
  '💡',
  '🔑',
  '📬',
  '🔧',
  '🚌',
  '🤗',
];

/** For chores and their steps, with the most wanted first. None is newer than Unicode 11. */
export const chorePictures = union(
  starterNames.map((name) => starters[name].picture),
  Object.values(stepPictures),
  routineNames.map((name) => starterRoutines[name].picture),
  others,
);
