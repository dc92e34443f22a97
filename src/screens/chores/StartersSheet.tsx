import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import {
  ageGroups,
  starterNames,
  starterReward,
  starters,
  type AgeGroup,
  type StarterName,
} from '../../../domain/chores/starters';
import { toggled } from '../../../domain/collections';
import { because } from '../../../domain/input';
import { addDays } from '../../../domain/time/days';
import { timeAt } from '../../../domain/time/zones';
import { Choice, optionsOf } from '../../components/form/Choice';
import { Toggle } from '../../components/form/Toggle';
import { Sheet } from '../../components/Sheet';
import { Tile } from '../../components/Tile';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useActiveChores } from '../../hooks/chores/useChores';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { valuesOfNewChore, type ChoreValues } from './choreValues';

const schema = v.object({
  picked: v.pipe(v.array(v.picklist(starterNames)), v.nonEmpty(because('pickAChore'))),
});

export function StartersSheet({ route: { params } }: ScreenProps<'Starters'>): ReactNode {
  const family = useFamily();
  const now = useNow();
  const batchId = useNewId();
  const addChores = useCommand('addChores');
  const [age, setAge] = useState<AgeGroup>('6to8');

  const { data: chores = [] } = useActiveChores();
  const theirTitles = chores
    .filter(({ assigneeIds }) => assigneeIds.includes(params.memberId))
    .map(({ title }) => title.toLowerCase());

  function choreFor(name: StarterName): ChoreValues {
    const { picture, repeat, dueTime } = starters[name];
    const isTooLateToday = dueTime <= timeAt(now, family.household.timeZone);
    const usual = valuesOfNewChore(
      `${batchId}-${name}`,
      addDays(family.today, isTooLateToday ? 1 : 0),
      family,
      now,
    );
    const rewardAmount = starterReward(starters[name], usual.rewardUnit);
    return {
      ...usual,
      title: t(`chores.starters.${name}`),
      assigneeIds: [params.memberId],
      picture,
      repeat,
      dueTime,
      rewardAmount,
    };
  }

  const form = useCheckedForm({
    schema,
    initial: { picked: [] as StarterName[] },
    onSubmit: ({ picked }) => addChores({ chores: picked.map(choreFor) }),
  });
  const picked = form.bind('picked');

  return (
    <Sheet title={t('chores.startersFor', { name: family.nameOf(params.memberId) })} form={form}>
      <Choice
        value={age}
        onChange={setAge}
        label={t('chores.age')}
        error={picked.error}
        hint={t('chores.pickedCount', { count: picked.value.length })}
        options={optionsOf(ageGroups, (group) => t(`chores.ages.${group}`))}
      />
      {starterNames
        .filter((name) => starters[name].age === age)
        .map((name) => {
          const { title, picture, repeat, rewardAmount, rewardUnit } = choreFor(name);
          const hasIt = theirTitles.includes(title.toLowerCase());
          const terms = `${t(`chores.repeats.${repeat}`)} · ${family.amountText(rewardAmount, rewardUnit)}`;
          return (
            <Toggle
              key={name}
              leading={<Tile icon="task-alt" picture={picture} />}
              label={title}
              hint={hasIt ? t('chores.hasItAlready') : terms}
              isDisabled={hasIt}
              value={hasIt || picked.value.includes(name)}
              onChange={() => picked.onChange(toggled(picked.value, name))}
            />
          );
        })}
    </Sheet>
  );
}
