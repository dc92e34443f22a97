import isEqual from 'fast-deep-equal';
import { mayEditChore, type Chore } from '../../../domain/chores/chore';
import {
  routineFor,
  starterRoutines,
  type RoutineName,
  type WordedStarter,
} from '../../../domain/chores/starterRoutines';
import {
  starters,
  starterTerms,
  type AgeGroup,
  type StarterName,
} from '../../../domain/chores/starters';
import type { Step } from '../../../domain/chores/steps';
import { groupBy, omit } from '../../../domain/collections';
import type { Member } from '../../../domain/family/member';
import { addDays } from '../../../domain/time/days';
import { timeAt } from '../../../domain/time/zones';
import { languages } from '../../../domain/words/locale';
import { translatorFor, type Translate } from '../../../domain/words/translator';
import type { Family } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';
import { valuesOfNewChore, type ChoreValues } from './choreValues';

export type OfferName = RoutineName | StarterName;

export interface AgedChild {
  id: string;
  age: AgeGroup;
}

/** One chore's worth of a starter: children of the same age share it. */
export interface Share {
  starter: WordedStarter;
  /** Those who do not have it yet. */
  childIds: string[];
  /** A sibling's chore that they can join, so that it counts once. */
  joins: Chore | undefined;
}

function isRoutineName(name: OfferName): name is RoutineName {
  return name in starterRoutines;
}

function hasTitleOf(chore: Chore, { title }: WordedStarter): boolean {
  return chore.title.toLowerCase() === title.toLowerCase();
}

/** Not one that a parent has made into something else, such as a rota or a routine of other steps. */
function canJoin(chore: Chore, starter: WordedStarter): boolean {
  const titlesOf = (steps: Step[]): string[] => steps.map(({ title }) => title);
  return (
    hasTitleOf(chore, starter) &&
    isEqual(titlesOf(chore.steps), titlesOf(starter.steps)) &&
    chore.repeat === starter.repeat &&
    chore.lastDay === null &&
    chore.sharing === 'each' &&
    !chore.isOptional &&
    !chore.createdByChild
  );
}

/** What it takes to give a starter to these children, in a household with these chores. */
export function sharesOf(
  name: OfferName,
  children: AgedChild[],
  chores: Chore[],
  editor: Member,
): Share[] {
  const shareOf = (word: (t: Translate) => WordedStarter, group: AgedChild[]): Share => {
    // It may have been picked in another language, such as the other parent's.
    const wordings = languages.map((language) => word(translatorFor(language)));
    const namesakes = chores.filter((one) => wordings.some((worded) => hasTitleOf(one, worded)));
    return {
      starter: word(t),
      childIds: group
        .map(({ id }) => id)
        .filter((id) => !namesakes.some(({ assigneeIds }) => assigneeIds.includes(id))),
      joins: namesakes.find(
        (one) => wordings.some((worded) => canJoin(one, worded)) && mayEditChore(editor, one),
      ),
    };
  };

  const byAge = groupBy(children, ({ age }) => age);
  if (isRoutineName(name))
    return [...byAge].map(([age, group]) =>
      shareOf((translate) => routineFor(name, age, translate), group),
    );

  // A chore stays picked when a parent goes on to look at another age.
  const starter = starters[name];
  return [
    shareOf(
      (translate) => ({ ...starter, title: translate(`chores.starters.${name}`), steps: [] }),
      byAge.get(starter.age) ?? children,
    ),
  ];
}

/** One whose time has passed starts tomorrow. */
export function valuesOfShare(
  choreId: string,
  { starter, childIds }: Share,
  family: Family,
  now: Date,
): ChoreValues {
  const { household, today } = family;
  const isTooLateToday = starter.dueTime <= timeAt(now, household.timeZone);
  return {
    ...valuesOfNewChore(choreId, addDays(today, isTooLateToday ? 1 : 0), family, now),
    ...omit(starter, ['age']),
    ...starterTerms(starter, household),
    assigneeIds: childIds,
  };
}
