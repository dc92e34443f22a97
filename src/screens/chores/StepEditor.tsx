import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Step } from '../../../domain/chores/steps';
import { Button, IconButton } from '../../components/Button';
import { ErrorText } from '../../components/form/Field';
import { PictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { Touch } from '../../components/Touch';
import { t } from '../../i18n/translate';
import { chorePictures } from './chorePictures';

interface Props {
  step: Step;
  number: number;
  isLast: boolean;
  error: string | undefined;
  isOpen: boolean;
  onToggle(): void;
  onChange(step: Step): void;
  onMove(places: number): void;
  onRemove(): void;
  /** The keyboard's return key. */
  onNext(): void;
}

/** One line, which opens to take a title and a picture. */
export function StepEditor({
  step,
  number,
  isLast,
  error,
  isOpen,
  onToggle,
  onChange,
  onMove,
  onRemove,
  onNext,
}: Props): ReactNode {
  const name = t('chores.stepNumber', { number });
  return (
    <View className={`rounded-field border ${error ? 'border-danger' : 'border-shade'}`}>
      <View className="flex-row items-center">
        <Touch
          label={t('chores.editStep', { number })}
          aria-valuetext={step.title}
          aria-expanded={isOpen}
          onPress={onToggle}
          className="flex-1 flex-row items-center gap-2.5 p-1.5"
        >
          <Tile icon="add-photo-alternate" picture={step.picture} size={40} />
          <Text
            variant="strong"
            color={step.title ? 'ink' : 'soft'}
            numberOfLines={isOpen ? 1 : 2}
            className="flex-1"
          >
            {step.title || name}
          </Text>
        </Touch>
        {number > 1 && (
          <IconButton
            look="quiet"
            icon="arrow-upward"
            label={t('chores.moveStepUp', { number })}
            onPress={() => onMove(-1)}
          />
        )}
        <View className="w-11">
          {!isLast && (
            <IconButton
              look="quiet"
              icon="arrow-downward"
              label={t('chores.moveStepDown', { number })}
              onPress={() => onMove(1)}
            />
          )}
        </View>
      </View>
      {isOpen && (
        <View className="gap-3 px-3 pb-3 pt-1">
          <TextField
            autoFocus={step.title === ''}
            label={name}
            placeholder={t('chores.stepExample')}
            value={step.title}
            error={error}
            onChange={(title) => onChange({ ...step, title })}
            onSubmit={onNext}
          />
          <PictureField
            offered={chorePictures}
            value={step.picture}
            onChange={(picture) => onChange({ ...step, picture })}
          />
          <Button
            look="danger"
            icon="delete-outline"
            label={t('chores.removeStep', { number })}
            onPress={onRemove}
          />
        </View>
      )}
      {!isOpen && error && (
        <View className="px-3 pb-2">
          <ErrorText text={error} />
        </View>
      )}
    </View>
  );
}
