import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { isStepDone, type Step } from '../../../domain/chores/steps';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { useAction } from '../../hooks/ui/useAction';
import { t } from '../../i18n/translate';

interface Props {
  occurrence: Occurrence;
  /** Left out where the steps cannot be changed. */
  onSet?(stepId: string, done: boolean, event: GestureResponderEvent): void;
}

/** A routine's steps. The whole of each line is its control. */
export function StepChecklist({ occurrence, onSet }: Props): ReactNode {
  const name = useFamily().nameOf(occurrence.assigneeId);

  const toggle = useAction((stepId: string, event: GestureResponderEvent) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    onSet?.(stepId, !isStepDone(occurrence, stepId), event);
  });

  function renderStep({ id, title, picture }: Step): ReactNode {
    const isTicked = isStepDone(occurrence, id);

    return (
      <Touch
        key={id}
        role="checkbox"
        label={t('chores.tickFor', { title, name })}
        aria-checked={isTicked}
        disabled={!onSet}
        onPress={(event) => toggle.run(id, event)}
        className="flex-row items-center gap-4 py-1 pl-3 pr-2"
      >
        <Icon
          name={isTicked ? 'check-circle' : 'radio-button-unchecked'}
          size={26}
          color={isTicked ? 'success' : 'soft'}
        />
        <Text color={isTicked ? 'soft' : 'ink'} className="flex-1">
          {title}
        </Text>
        {picture && <Tile icon="task-alt" picture={picture} size={36} />}
      </Touch>
    );
  }

  return <View className="rounded-field bg-page py-1">{occurrence.steps.map(renderStep)}</View>;
}
