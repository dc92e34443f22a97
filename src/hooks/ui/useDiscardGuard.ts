import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { confirm } from '../../components/confirm';
import { t } from '../../i18n/translate';
import { useStillOpen } from './useStillOpen';

/** Asks before a screen is left, by any way, with typed text that would be lost. */
export function useDiscardGuard(
  hasUnsavedText: boolean,
  leave?: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  const isStillOpen = useStillOpen();
  usePreventRemove(hasUnsavedText, ({ data }) => {
    void confirm({ title: t('common.discardTitle'), action: t('common.discard') }).then(
      (isConfirmed) => {
        // A save can close the screen while the question is up.
        if (isConfirmed && isStillOpen()) (leave ?? navigation.dispatch)(data.action);
      },
    );
  });
}
