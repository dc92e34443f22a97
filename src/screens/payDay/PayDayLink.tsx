import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isParent } from '../../../domain/family/member';
import { Row } from '../../components/Row';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';

export function PayDayLink(): ReactNode {
  const navigation = useNavigation();
  const { me } = useFamily();
  return (
    <Row
      icon="date-range"
      title={t(isParent(me) ? 'payDay.title' : 'payDay.myWeek')}
      detail={t('payDay.linkText')}
      onPress={() => navigation.navigate('PayDay')}
    />
  );
}
