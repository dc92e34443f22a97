import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toggled } from '../../../domain/collections';
import type { Member } from '../../../domain/family/member';
import type { Weekday } from '../../../domain/time/days';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { formatWeekday, weekdaysFrom } from '../../i18n/format';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
  leading?: ReactNode;
  /** A circle, of which seven fit on a line. */
  isRound?: boolean;
}

export function optionsOf<Value>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

export function memberOptions(members: Member[]): Option<string>[] {
  return members.map((member) => ({
    value: member.id,
    label: member.displayName,
    leading: <Avatar member={member} size={26} />,
  }));
}

export function weekdayOptions(weekStart: Weekday): Option<Weekday>[] {
  return weekdaysFrom(weekStart).map((value) => ({
    value,
    label: formatWeekday(value, 'shortWeekday'),
    spokenLabel: formatWeekday(value),
    isRound: true,
  }));
}

interface ChipsProps<Value> extends FieldProps {
  role: 'radio' | 'checkbox';
  options: Option<Value>[];
  chosen: Value[];
  onPick(value: Value): void;
}

function Chips<Value>({ role, options, chosen, onPick, ...field }: ChipsProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View
        className={`flex-row flex-wrap ${options.some(({ isRound }) => isRound) ? 'gap-x-0.5 gap-y-2' : 'gap-2'}`}
      >
        {options.map(({ value, label, spokenLabel, leading, isRound }) => {
          const isChosen = chosen.includes(value);
          return (
            <Touch
              key={String(value)}
              role={role}
              label={spokenLabel ?? label}
              aria-checked={isChosen}
              onPress={() => onPick(value)}
              className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-bubble py-1.5 ${isRound ? 'px-1' : 'px-3'} ${isChosen ? 'bg-fill' : 'bg-tint'}`}
            >
              {leading}
              <Text variant="label" color={isChosen ? 'white' : 'ink'} className="shrink">
                {label}
              </Text>
              {isChosen && !isRound && <Icon name="check" size={16} color="white" />}
            </Touch>
          );
        })}
      </View>
    </Field>
  );
}

interface ChoiceProps<Value> extends FieldProps {
  options: Option<NoInfer<Value>>[];
}

export function Choice<Value>({
  value,
  onChange,
  ...props
}: ChoiceProps<Value> & Binding<Value>): ReactNode {
  return <Chips {...props} role="radio" chosen={[value]} onPick={onChange} />;
}

/** Keeps the order in which things were picked. */
export function MultipleChoice<Value>({
  value,
  onChange,
  ...props
}: ChoiceProps<Value> & Binding<Value[]>): ReactNode {
  return (
    <Chips
      {...props}
      role="checkbox"
      chosen={value}
      onPick={(picked) => onChange(toggled(value, picked))}
    />
  );
}
