import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { SECOND } from '../../domain/time/durations';
import { useToaster, useToastMessage, type ToastMessage } from '../context/ToastContext';
import { useAction } from '../hooks/ui/useAction';
import { t } from '../i18n/translate';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const SHOWN_FOR = 6 * SECOND;

function Banner({ kind, text, action }: ToastMessage): ReactNode {
  const { dismiss } = useToaster();
  const { top } = useSafeAreaInsets();
  const acting = useAction(() => {
    dismiss();
    action?.onPress();
  });
  const isProblem = kind === 'problem';
  return (
    <Animated.View
      entering={FadeInUp.springify()}
      style={{ position: 'absolute', top: top + 8, left: 20, right: 20 }}
    >
      <View
        className={`flex-row items-center gap-2 rounded-field py-1.5 pl-4 pr-1 ${isProblem ? 'bg-badge' : 'bg-fill'}`}
      >
        <Icon name={isProblem ? 'error' : 'info'} color="white" />
        <Text
          role={isProblem ? 'alert' : 'status'}
          variant="label"
          color="white"
          className="flex-1 py-1"
        >
          {text}
        </Text>
        {action && (
          <Touch
            label={action.label}
            onPress={() => acting.run()}
            className="justify-center rounded-button bg-veil px-3"
          >
            <Text variant="label" color="white">
              {action.label}
            </Text>
          </Touch>
        )}
        <Touch
          label={t('common.dismiss')}
          onPress={dismiss}
          className="items-center justify-center"
        >
          <Icon name="close" size={20} color="white" />
        </Touch>
      </View>
    </Animated.View>
  );
}

export function ToastHost(): ReactNode {
  const message = useToastMessage();
  const { dismiss } = useToaster();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(dismiss, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [message, dismiss]);

  if (!message) return null;
  if (Platform.OS !== 'ios') return <Banner {...message} />;
  // iOS draws a sheet's route above everything else in the app.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <Banner {...message} />
    </FullWindowOverlay>
  );
}
