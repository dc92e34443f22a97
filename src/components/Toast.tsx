import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToaster, type ToastMessage } from '../context/ToastContext';
import { useAction } from '../hooks/ui/useAction';
import { t } from '../i18n/translate';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

export function Toast({ kind, text, action }: ToastMessage): ReactNode {
  const { dismiss } = useToaster();
  const acting = useAction(() => {
    dismiss();
    action?.onPress();
  });
  const isProblem = kind === 'problem';
  return (
    <View
      className={`flex-row items-center gap-2 rounded-field py-1 pl-4 pr-1 ${isProblem ? 'bg-badge' : 'bg-fill'}`}
    >
      <Icon name={isProblem ? 'error' : 'info'} color="white" />
      <Text
        role={isProblem ? 'alert' : 'status'}
        variant="label"
        color="white"
        // A long message must not squeeze the screen, and its button leads to the rest.
        numberOfLines={action ? 3 : undefined}
        maxFontSizeMultiplier={1.4}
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
      <Touch label={t('common.dismiss')} onPress={dismiss} className="items-center justify-center">
        <Icon name="close" size={20} color="white" />
      </Touch>
    </View>
  );
}
