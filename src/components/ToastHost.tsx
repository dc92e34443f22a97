import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../../domain/time/durations';
import { useToaster, useToastMessage, type ToastMessage } from '../context/ToastContext';
import { useIsInFront } from '../hooks/ui/useIsInFront';
import { useIsTouched } from '../hooks/ui/useIsTouched';
import { Toast } from './Toast';
import { useColumn } from './useColumn';

const SHOWN_FOR = 6 * SECOND;
/** Its going moves the screen too, so a toast outstays its time until there is such a pause. */
const PAUSE = 2 * SECOND;
const GLIDE = 0.2 * SECOND;

const RoomContext = createContext(0);

/** How much a frame has to keep free under the status bar. */
export function useToastRoom(): number {
  return useContext(RoomContext);
}

/** Keeps that much free, as the first thing in a frame. */
export function ToastRoom(): ReactNode {
  const room = useToastRoom();
  const glide = useAnimatedStyle(() => ({ height: withTiming(room, { duration: GLIDE }) }));
  return <Animated.View testID="toast room" style={glide} />;
}

function useDismissInTime(message: ToastMessage | null): void {
  const { dismiss } = useToaster();
  const shown = useRef<{ message: ToastMessage; until: number }>(null);
  useEffect(() => {
    if (!message) return;
    const now = performance.now();
    if (shown.current?.message !== message) shown.current = { message, until: now + SHOWN_FOR };
    const timer = setTimeout(dismiss, Math.max(shown.current.until - now, PAUSE));
    return () => clearTimeout(timer);
  }, [message, dismiss]);
}

/**
 * Shows the toast at the top of the screen that is in front, which makes room for it so that
 * nothing is covered. That room never changes while a finger is on the screen.
 */
export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const message = useToastMessage();
  const isInFront = useIsInFront();
  const { top } = useSafeAreaInsets();
  const side = useColumn().gutter + 20;
  const [isTouched, touchProps] = useIsTouched();
  const [height, setHeight] = useState(0);
  const [room, setRoom] = useState(0);
  const needed = message ? height : 0;
  if (room !== needed && !isTouched) setRoom(needed);
  useDismissInTime(isInFront && !isTouched ? message : null);

  return (
    <RoomContext value={room}>
      <View {...touchProps} className="flex-1">
        {children}
      </View>
      {/* Cut to the room's height, so the toast slides in as the screen gives way. */}
      <View style={{ top, left: side, right: side }} className="absolute overflow-hidden">
        <ToastRoom />
        {message && isInFront && (
          <View
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            className="absolute inset-x-0 bottom-0 pb-1 pt-2"
          >
            <Toast {...message} />
          </View>
        )}
      </View>
    </RoomContext>
  );
}
