import { useState, type ReactNode } from 'react';
import { union, without } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { repeats, simpleRepeats } from '../../../domain/schedule/schedule';
import { Button } from '../../components/Button';
import { Choice, memberOptions, MultipleChoice, optionsOf } from '../../components/form/Choice';
import { PictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { t } from '../../i18n/translate';
import { ChoreEditorSheet } from '../chores/ChoreEditorSheet';
import { KindSwitch } from '../chores/KindSwitch';
import { RepeatFields, type RepeatChoice } from '../chores/RepeatFields';
import type { ScreenProps } from '../routes';
import { EventTimeFields } from './EventTimeFields';
import { valuesOfEvent, valuesOfEventDay, valuesOfNewEvent, type EventValues } from './eventValues';
import { eventReminderText } from './eventWording';

const PICTURES = '⚽ 🏊 🎂 🎉 🏫 🎵 🦷 🏥 🚗 ✈️ 👵'.split(' ');
const REMINDER_MINUTES = [null, 0, 10, 30, 60, 120, 24 * 60, 7 * 24 * 60];
const FEW_REPEATS = [...simpleRepeats, 'yearly'] as const;
const ALL_REPEATS = union<RepeatChoice>(FEW_REPEATS, without(repeats, 'afterDone'));

interface Props {
  stored: CommandInput<'saveEvent'> | null;
  initial: EventValues;
}

function EventEditor({ stored, initial }: Props): ReactNode {
  const { members } = useFamily();
  const form = useEditForm('saveEvent', stored, initial);
  const { bind, values } = form;
  const isNew = !stored && !initial.replaces;
  const [showsMore, setShowsMore] = useState(!isNew);
  const editTitle = t(stored ? 'events.edit' : 'events.changeDay');

  return (
    <Sheet title={isNew ? t('events.new') : editTitle} form={form}>
      {isNew && values.place === '' && values.notes === '' && (
        <KindSwitch kind="event" title={values.title} />
      )}
      <TextField
        {...bind('title')}
        autoFocus={isNew}
        label={t('chores.title')}
        placeholder={t('events.titleExample')}
      />
      <MultipleChoice
        {...bind('memberIds')}
        label={t('chores.who')}
        hint={t('events.whoHint')}
        options={memberOptions(members)}
      />
      <EventTimeFields form={form} />
      {!initial.replaces && (
        <RepeatFields
          form={form}
          offered={showsMore ? ALL_REPEATS : FEW_REPEATS}
          offersAnEnd={showsMore}
        />
      )}
      {showsMore ? (
        <>
          <TextField {...bind('place')} label={t('events.place')} />
          <Choice
            {...bind('reminderMinutes')}
            label={t('events.reminder')}
            options={optionsOf(REMINDER_MINUTES, eventReminderText)}
          />
          <PictureField {...bind('picture')} offered={PICTURES} />
          <TextField {...bind('notes')} kind="paragraph" label={t('chores.notes')} />
        </>
      ) : (
        <Button
          look="secondary"
          icon="tune"
          label={t('chores.more')}
          onPress={() => setShowsMore(true)}
        />
      )}
    </Sheet>
  );
}

export function EventEditorSheet({
  route: {
    params: { draft, onlyDay },
  },
}: ScreenProps<'EventEditor'>): ReactNode {
  const newId = useNewId();
  return onlyDay ? (
    <EventEditor stored={null} initial={valuesOfEventDay(newId, draft, onlyDay)} />
  ) : (
    <EventEditor stored={draft} initial={valuesOfEvent(draft)} />
  );
}

/** The chore editor, or a new event once it has been switched over. */
export function ChoreOrEventSheet(props: ScreenProps<'ChoreEditor'>): ReactNode {
  const { params } = props.route;
  const newId = useNewId();
  if (!('day' in params) || !params.isEvent) return <ChoreEditorSheet {...props} />;
  return (
    <EventEditor stored={null} initial={valuesOfNewEvent(newId, params.day, params.title ?? '')} />
  );
}
