import { useNavigation } from '@react-navigation/native';
import type { EventDay } from '../../../domain/events/eventDays';

export function useOpenEvent(): (eventDay: EventDay) => void {
  const navigation = useNavigation();
  return ({ event, day }) => {
    // A route cannot hold dates, and these are for the server's jobs alone.
    const rule = { ...event, advanceAt: null, remindAt: null };
    navigation.navigate('Event', { event: rule, day });
  };
}
