import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { BlockedState } from '../../components/EmptyState';
import { t } from '../../i18n/translate';

export function Locked({ text }: { text: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <BlockedState icon="lock" title={t('premium.locked')} text={text}>
      <Button label={t('premium.see')} onPress={() => navigation.navigate('Paywall')} />
    </BlockedState>
  );
}
