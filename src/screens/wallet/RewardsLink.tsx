import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { t } from '../../i18n/translate';

export function RewardsLink(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      icon="redeem"
      title={t('wallet.rewards')}
      detail={t('wallet.rewardsText')}
      onPress={() => navigation.navigate('Rewards')}
    />
  );
}
