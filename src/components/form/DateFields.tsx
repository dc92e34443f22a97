import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { utcMidnight, type Day } from '../../../domain/time/days';
import { dayAt, instantOf, timeAt, type Time } from '../../../domain/time/zones';
import { tagOf } from '../../../domain/words/locale';
import { useFamily } from '../../context/FamilyContext';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { formatRelativeDay, formatTime } from '../../i18n/format';
import { currentLocale } from '../../i18n/translate';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** The pickers choose a wall-clock value, so they run in a zone that has no clock changes. */
const ZONE = 'UTC';

/** iOS shows its picker in place, and Android as a dialog. */
const IS_INLINE = Platform.OS === 'ios';

/** Android's dialog goes back to its first value whenever its props change, so it keeps its first. */
function NativePicker(props: ComponentProps<typeof DateTimePicker>): ReactNode {
  const [firstProps] = useState(props);
  // Only iOS heeds the locale. Android's dialog speaks the phone's language.
  return <DateTimePicker locale={tagOf(currentLocale())} {...(IS_INLINE ? props : firstProps)} />;
}

export function DayField({ value, onChange, ...field }: FieldProps & Binding<Day>): ReactNode {
  const { today } = useFamily();
  return (
    <PickerField
      {...field}
      icon="event"
      text={formatRelativeDay(value, today)}
      renderPicker={(close) => (
        <NativePicker
          mode="date"
          display={IS_INLINE ? 'inline' : 'default'}
          timeZoneName={ZONE}
          value={utcMidnight(value)}
          onDismiss={close}
          onValueChange={(_event, picked) => {
            close();
            onChange(dayAt(picked, ZONE));
          }}
        />
      )}
    />
  );
}

export function TimeField({ value, onChange, ...field }: FieldProps & Binding<Time>): ReactNode {
  const { today } = useFamily();
  return (
    <PickerField
      {...field}
      icon="schedule"
      text={formatTime(value)}
      renderPicker={(close) => (
        <NativePicker
          mode="time"
          display={IS_INLINE ? 'spinner' : 'default'}
          timeZoneName={ZONE}
          value={instantOf(today, value, ZONE)}
          onDismiss={close}
          onValueChange={(_event, picked) => {
            if (!IS_INLINE) close();
            onChange(timeAt(picked, ZONE));
          }}
        />
      )}
    />
  );
}
