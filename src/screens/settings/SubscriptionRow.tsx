import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';
import { premiumStatusText } from '../premium/premiumStatusText';

export function SubscriptionRow(): ReactNode {
  const navigation = useNavigation();
  const family = useFamily();
  return (
    <Row
      icon="workspace-premium"
      title={t('premium.subscription')}
      detail={premiumStatusText(family)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
