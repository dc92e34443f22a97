import { useKeepAwake } from 'expo-keep-awake';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { quietUntil } from '../../../domain/reminders/timing';
import { after, MINUTE } from '../../../domain/time/durations';
import { useNow } from '../../context/ClockContext';
import { useHome } from '../../context/HomeContext';
import { useServices } from '../../context/ServicesContext';
import { t } from '../../i18n/translate';

const NIGHT = { quietStart: '21:00', quietEnd: '06:00' };
const AWAKE_FOR = 2 * MINUTE;

/** Keeps the screen on, and darkens it at night until it is touched. That touch ticks nothing. */
export function NightShade({ children }: PropsWithChildren): ReactNode {
  const { timeZone } = useHome().household;
  const clock = useServices().now;
  const now = useNow();
  const [touchedAt, setTouchedAt] = useState(clock);
  const wake = (): void => setTouchedAt(clock());
  useKeepAwake();

  const isDark =
    quietUntil({ ...NIGHT, timeZone }, now) !== null && now > after(touchedAt, AWAKE_FOR);
  return (
    <View className="flex-1">
      <View onTouchStart={wake} aria-hidden={isDark} className="flex-1">
        {children}
      </View>
      {isDark && (
        <Pressable
          role="button"
          aria-label={t('board.wake')}
          onPress={wake}
          style={{ backgroundColor: 'black' }}
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
