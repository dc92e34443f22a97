import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addDays } from '../../../domain/time/days';
import { Toggle } from '../../components/form/Toggle';
import { Pills } from '../../components/Pill';
import { Tile } from '../../components/Tile';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { valuesOfShare, type Share } from './starterShares';

interface Props {
  shares: Share[];
  /** With several children, it says who would get what. */
  showsNames: boolean;
  isPicked: boolean;
  onToggle(): void;
}

export function StarterToggle({ shares, showsNames, isPicked, onToggle }: Props): ReactNode {
  const family = useFamily();
  const now = useNow();
  const wanted = shares.filter(({ childIds }) => childIds.length > 0);
  const first = wanted[0] ?? shares[0];
  if (!first) return null;

  const { title, picture, repeat, steps } = first.starter;
  const isRoutine = steps.length > 0;
  const hasIt = wanted.length === 0;
  const namesIn = ({ childIds }: Share): string => formatList(childIds.map(family.nameOf));
  const { rewardAmount, rewardUnit, dueDate } =
    first.joins ?? valuesOfShare('', first, family, now);
  const terms = [
    showsNames && !isRoutine && namesIn(first),
    t(`chores.repeats.${repeat}`),
    family.amountText(rewardAmount, rewardUnit),
    dueDate === addDays(family.today, 1) && t('chores.fromTomorrow'),
  ];

  return (
    <View className="gap-1.5">
      <Toggle
        leading={<Tile icon="task-alt" picture={picture} />}
        label={title}
        hint={
          hasIt
            ? t(showsNames ? 'chores.haveItAlready' : 'chores.hasItAlready')
            : terms.filter(Boolean).join(' · ')
        }
        isDisabled={hasIt}
        value={hasIt || isPicked}
        onChange={onToggle}
      />
      {isRoutine &&
        isPicked &&
        wanted.map((share) => (
          <Pills
            key={share.starter.age}
            lead={showsNames ? namesIn(share) : undefined}
            pills={share.starter.steps.map((step) => ({ text: `${step.picture} ${step.title}` }))}
          />
        ))}
    </View>
  );
}
