import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Placard } from '../../components/Placard';
import { t } from '../../i18n/translate';

export function Locked({ text }: { text: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Placard icon="lock" title={t('premium.locked')} text={text}>
      <Button label={t('premium.see')} onPress={() => navigation.navigate('Paywall')} />
    </Placard>
  );
}
