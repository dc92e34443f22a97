import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { union } from '../../../domain/collections';
import { isPicture } from '../../../domain/pictures';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { IconButton } from '../Button';
import { Tile } from '../Tile';
import { Touch } from '../Touch';
import { Field } from './Field';
import { TextField } from './TextField';

/** A longer offer would swamp its sheet, so only its first few show until more are asked for. */
const MOST_SHOWN_AT_ONCE = 48;
const FIRST_FEW = 8;

interface Props extends Binding<string | null> {
  offered: readonly string[];
  label?: string;
  hint?: string;
}

/** Some emoji to pick from, and the keyboard for any other. Screen readers know their names. */
export function PictureField({
  value,
  onChange,
  offered,
  label = t('common.picture'),
  ...field
}: Props): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const [showsAll, setShowsAll] = useState(offered.length <= MOST_SHOWN_AT_ONCE);
  const shown = showsAll ? offered : offered.slice(0, FIRST_FEW);
  const isTypedWrongly = typed !== null && typed.trim() !== '';

  function type(text: string): void {
    const isTaken = isPicture(text.trim());
    if (isTaken) onChange(text.trim());
    setTyped(isTaken ? null : text);
  }

  return (
    <Field label={label} {...field}>
      <View className="flex-row flex-wrap items-center gap-1">
        {union(shown, value === null ? [] : [value]).map((picture) => (
          <Touch
            key={picture}
            role="radio"
            label={picture}
            aria-checked={picture === value}
            onPress={() => onChange(picture === value ? null : picture)}
            className={`rounded-field border-[3px] ${picture === value ? 'border-accent' : 'border-card'}`}
          >
            <Tile icon="image" picture={picture} size={42} />
          </Touch>
        ))}
        {!showsAll && (
          <IconButton
            icon="more-horiz"
            label={t('chores.morePictures')}
            onPress={() => setShowsAll(true)}
          />
        )}
        <IconButton
          icon="add-reaction"
          label={t('common.otherPicture')}
          onPress={() => setTyped('')}
        />
      </View>
      {typed !== null && (
        <TextField
          autoFocus
          label={t('common.typeEmoji')}
          value={typed}
          onChange={type}
          error={isTypedWrongly ? t('problems.notAnEmoji') : undefined}
        />
      )}
    </Field>
  );
}
