import type { ReactNode } from 'react';
import { addDays, daysBetween } from '../../../domain/time/days';
import type { Time } from '../../../domain/time/zones';
import { DayField, TimeField } from '../../components/form/DateFields';
import { Toggle } from '../../components/form/Toggle';
import type { Form } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { endAfterMoving, usualEventTimes, type EventValues } from './eventValues';

export function EventTimeFields({
  form: { bind, values },
}: {
  form: Form<EventValues>;
}): ReactNode {
  const { dueDate, startTime, endTime, extraDays, repeat } = values;

  function setAllDay(isAllDay: boolean): void {
    bind('startTime').onChange(isAllDay ? null : usualEventTimes.startTime);
    bind('endTime').onChange(isAllDay ? null : usualEventTimes.endTime);
  }

  function moveStart(newStart: Time): void {
    if (startTime === null || endTime === null) return;
    const end = endAfterMoving(values, startTime, endTime, newStart);
    bind('startTime').onChange(newStart);
    bind('endTime').onChange(end.endTime);
    bind('extraDays').onChange(end.extraDays);
  }

  return (
    <>
      <Toggle value={startTime === null} onChange={setAllDay} label={t('events.allDay')} />
      <DayField
        {...bind('dueDate')}
        label={t(repeat === 'none' ? 'events.day' : 'chores.firstDay')}
      />
      {startTime !== null && (
        <TimeField value={startTime} onChange={moveStart} label={t('events.startTime')} />
      )}
      {endTime !== null && (
        <TimeField {...bind('endTime')} value={endTime} label={t('events.endTime')} />
      )}
      <DayField
        value={addDays(dueDate, extraDays)}
        onChange={(day) => bind('extraDays').onChange(daysBetween(dueDate, day))}
        error={bind('extraDays').error}
        label={t('events.endDay')}
      />
    </>
  );
}
