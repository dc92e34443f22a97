import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { may } from '../../../domain/family/member';
import { isZero } from '../../../domain/wallet/amount';
import { Row } from '../../components/Row';
import { useFamily } from '../../context/FamilyContext';
import { useWallet } from '../../hooks/wallet/useWallet';
import { formatPercent } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useNextInterest } from './useNextInterest';

export function InterestRow({ memberId }: { memberId: string }): ReactNode {
  const navigation = useNavigation();
  const canEdit = may(useFamily().me, 'editWallet');
  const percent = useWallet(memberId).data?.interestPercent ?? '0';
  const next = useNextInterest(memberId, percent);
  if (isZero(percent) && !canEdit) return null;
  return (
    <Row
      icon="trending-up"
      title={t('wallet.ledgerKinds.interest')}
      detail={isZero(percent) ? t('saving.noInterest') : next}
      pills={
        isZero(percent)
          ? []
          : [
              {
                tone: 'success',
                text: t('saving.rate', { percent: formatPercent(Number(percent)) }),
              },
            ]
      }
      onPress={
        canEdit ? () => navigation.navigate('InterestEditor', { memberId, percent }) : undefined
      }
    />
  );
}
