import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../context/MembershipContext';
import { t } from '../i18n/translate';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { ToastHost, ToastRoom } from './ToastHost';
import { useColumn } from './useColumn';

interface Props extends PropsWithChildren {
  /** Without one, the screen draws its own header. */
  title?: string;
  action?: ReactNode;
}

function Header({ title, action }: Props): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  const canGoBack = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0]?.key !== key,
  );
  return (
    <View className="flex-row items-center gap-3 px-5 py-2">
      <View className="h-11 w-11">
        {canGoBack && (
          <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="min-w-0 flex-1 text-center"
      >
        {title}
      </Text>
      <View className="h-11 w-11">{action}</View>
    </View>
  );
}

function OfflineStrip(): ReactNode {
  const { gutter } = useColumn();
  return (
    <View
      style={{ marginHorizontal: -gutter }}
      className="flex-row items-center justify-center gap-2 bg-warning-tint px-5 py-1.5"
    >
      <Icon name="cloud-off" size={16} color="warning" />
      <Text variant="tag" color="warning" aria-live="polite" className="shrink">
        {t('common.offline')}
      </Text>
    </View>
  );
}

/** The frame of a full screen: clear of the status bar and toasts. */
export function Screen({ title, action, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const { gutter } = useColumn();
  const isOffline = useIsOffline();
  return (
    <ToastHost>
      <View style={{ paddingTop: top, paddingHorizontal: gutter }} className="flex-1 bg-page">
        <ToastRoom />
        {isOffline && <OfflineStrip />}
        {title !== undefined && <Header title={title} action={action} />}
        {children}
      </View>
    </ToastHost>
  );
}
