import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { allowanceDraftOf } from '../../../domain/edits/drafts';
import { may } from '../../../domain/family/member';
import { mainUnit } from '../../../domain/wallet/wallet';
import { Row } from '../../components/Row';
import { useFamily } from '../../context/FamilyContext';
import { useAllowance } from '../../hooks/wallet/useWallet';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

const SATURDAY = 6;

interface Props {
  memberId: string;
  /** Whether a new one can be started. One that runs always shows, so that it can be stopped. */
  isOffered: boolean;
}

export function AllowanceRow({ memberId, isOffered }: Props): ReactNode {
  const navigation = useNavigation();
  const { me, household, today, amountText } = useFamily();
  const { data: allowance } = useAllowance(memberId);
  const canEdit = may(me, 'editWallet');
  if (allowance === undefined || (!allowance?.nextPayday && !(isOffered && canEdit))) return null;

  function edit(): void {
    // One that has stopped may have been in another currency, so its terms are not offered again.
    const running = allowance?.nextPayday ? allowanceDraftOf(allowance) : null;
    navigation.navigate('AllowanceEditor', {
      isRunning: running !== null,
      draft: running ?? {
        memberId,
        amount: '',
        unit: mainUnit(household.rewardMode),
        period: 'weekly',
        weekday: SATURDAY,
        dayOfMonth: 1,
        nextPayday: null,
      },
    });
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
