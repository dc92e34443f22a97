import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { may } from '../../../domain/family/member';
import { mainUnit } from '../../../domain/wallet/wallet';
import { Row } from '../../components/Row';
import { useFamily } from '../../context/FamilyContext';
import { useAllowance } from '../../hooks/wallet/useWallet';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

const SATURDAY = 6;

export function AllowanceRow({ memberId }: { memberId: string }): ReactNode {
  const navigation = useNavigation();
  const { me, household, today, amountText } = useFamily();
  const { data: allowance } = useAllowance(memberId);
  const canEdit = may(me, 'editWallet');
  if (allowance === undefined || (!allowance?.nextPayday && !canEdit)) return null;

  function edit(): void {
    const {
      amount = '',
      unit = mainUnit(household.rewardMode),
      period = 'weekly',
      weekday = SATURDAY,
      dayOfMonth = 1,
    } = allowance ?? {};
    const draft = { memberId, amount, unit, period, weekday, dayOfMonth };
    navigation.navigate('AllowanceEditor', { draft, isRunning: Boolean(allowance?.nextPayday) });
  }

  const detail = allowance?.nextPayday
    ? t(`wallet.allowanceTerms.${allowance.period}`, {
        amount: amountText(allowance.amount, allowance.unit),
        day: formatRelativeDay(allowance.nextPayday, today),
      })
    : t('wallet.noAllowance');
  return (
    <Row
      icon="event-repeat"
      title={t('wallet.ledgerKinds.allowance')}
      detail={detail}
      onPress={canEdit ? edit : undefined}
    />
  );
}
