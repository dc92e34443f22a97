import type { ReactNode } from 'react';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';
import { stepCounts } from './choreWording';

interface Props {
  occurrence: Occurrence;
  isOpen: boolean;
  onPress(): void;
}

/** Shows how far a routine has come, and folds or unfolds its steps. */
export function StepsButton({ occurrence, isOpen, onPress }: Props): ReactNode {
  const name = useFamily().nameOf(occurrence.assigneeId);
  const { done, total } = stepCounts(occurrence);
  return (
    <Touch
      label={t('chores.stepsOf', { title: occurrence.title, name })}
      aria-valuetext={t('chores.stepsDone', { done, total })}
      aria-expanded={isOpen}
      onPress={onPress}
      className="items-center justify-center rounded-button bg-tint px-1.5 pt-1"
    >
      <Text variant="label" color="accent">{`${done}/${total}`}</Text>
      <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={18} color="accent" />
    </Touch>
  );
}
