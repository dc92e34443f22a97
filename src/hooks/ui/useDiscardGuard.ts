import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../../components/confirm';
import { t } from '../../i18n/translate';

/** Asks before a screen is left, by any way, with typed text that would be lost. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, ({ data }) => {
    void confirm({ title: t('common.discardTitle'), action: t('common.discard') }).then(
      (isConfirmed) => {
        if (isConfirmed) navigation.dispatch(data.action);
      },
    );
  });
}
