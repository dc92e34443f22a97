import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import type { IconName } from '../Icon';
import { Hint, Text } from '../Text';
import { Touch } from '../Touch';
import { optionsOf } from './Choice';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { TextField } from './TextField';

const MATCHES_SHOWN = 6;

function simplified(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

interface Choices {
  values: readonly string[];
  labelOf(value: string): string;
}

function Matches({
  values,
  labelOf,
  onPick,
}: Choices & { onPick(value: string): void }): ReactNode {
  const options = useMemo(() => optionsOf(values, labelOf), [values, labelOf]);
  const [search, setSearch] = useState('');
  const wanted = simplified(search);
  const matches = options.filter(({ label }) => simplified(label).includes(wanted));
  return (
    <View className="gap-1 rounded-field bg-tint p-3">
      <TextField kind="search" label={t('common.search')} value={search} onChange={setSearch} />
      {matches.slice(0, MATCHES_SHOWN).map(({ value, label }) => (
        <Touch
          key={value}
          label={label}
          onPress={() => onPick(value)}
          className="justify-center px-2"
        >
          <Text>{label}</Text>
        </Touch>
      ))}
      {matches.length === 0 && <Hint className="p-2">{t('common.noMatch')}</Hint>}
      {matches.length > MATCHES_SHOWN && <Hint className="p-2">{t('common.moreMatches')}</Hint>}
    </View>
  );
}

interface Props extends FieldProps, Binding<string>, Choices {
  icon: IconName;
}

/** One choice among too many to show at once. */
export function SearchField({ value, onChange, values, labelOf, ...field }: Props): ReactNode {
  return (
    <PickerField
      {...field}
      text={labelOf(value)}
      renderPicker={(close) => (
        <Matches
          values={values}
          labelOf={labelOf}
          onPick={(picked) => {
            onChange(picked);
            close();
          }}
        />
      )}
    />
  );
}
