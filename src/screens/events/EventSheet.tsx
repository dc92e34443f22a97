import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mayEditChore } from '../../../domain/chores/chore';
import { eventDraftOf } from '../../../domain/edits/drafts';
import type { EventDay } from '../../../domain/events/eventDays';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Pills, type PillProps } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { formatDay, formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { scheduleText } from '../chores/scheduleText';
import type { ScreenProps } from '../routes';
import { eventReminderText, namesOn, USUAL_EVENT_PICTURE, wholeSpanOf } from './eventWording';

function EventButtons({ event, day }: EventDay): ReactNode {
  const navigation = useNavigation<ScreenProps<'Event'>['navigation']>();
  const deleteEvent = useCommand('deleteEvent');
  const deleteEventDay = useCommand('deleteEventDay');
  const { id: eventId, title } = event;
  const isSeries = event.repeat !== 'none';
  const draft = eventDraftOf(event);
  return (
    <View className="gap-2">
      {isSeries && (
        <Button
          icon="edit-calendar"
          label={t('events.changeDay')}
          onPress={() => navigation.replace('EventEditor', { draft, onlyDay: day })}
        />
      )}
      <Button
        look="secondary"
        icon="edit"
        label={t(isSeries ? 'events.editSeries' : 'events.edit')}
        onPress={() => navigation.replace('EventEditor', { draft })}
      />
      {isSeries && (
        <DeleteButton
          label={t('events.deleteDay')}
          question={t('events.deleteDayTitle', { title, day: formatDay(day, 'long') })}
          consequence={t('common.cannotUndo')}
          onDelete={() => deleteEventDay({ eventId, day })}
        />
      )}
      <DeleteButton
        label={t(isSeries ? 'events.deleteSeries' : 'events.delete')}
        question={t('common.deleteNamed', { name: title })}
        consequence={t('common.cannotUndo')}
        onDelete={() => deleteEvent({ eventId })}
      />
    </View>
  );
}

export function EventSheet({ route: { params } }: ScreenProps<'Event'>): ReactNode {
  const family = useFamily();
  const { event } = params;
  const names = namesOn(event, family);
  const pills: PillProps[] = [{ icon: 'people', text: formatList(names) || t('events.everyone') }];
  if (event.repeat !== 'none') pills.push({ icon: 'repeat', text: scheduleText(event, family) });
  if (event.reminderMinutes !== null)
    pills.push({ icon: 'notifications', text: eventReminderText(event.reminderMinutes) });
  if (event.place) pills.push({ icon: 'place', text: event.place });
  return (
    <Sheet title={event.title}>
      <View className="flex-row items-center gap-3">
        <Tile icon="event" picture={event.picture ?? USUAL_EVENT_PICTURE} size={56} />
        <View className="flex-1 gap-1.5">
          <Text variant="strong">{wholeSpanOf(params)}</Text>
          <Pills pills={pills} />
        </View>
      </View>
      {event.notes && <Text selectable>{event.notes}</Text>}
      {mayEditChore(family.me, event) && <EventButtons {...params} />}
    </Sheet>
  );
}
