import type { ReactNode } from 'react';
import { View } from 'react-native';
import { may } from '../../../domain/family/member';
import type { SpendRequest } from '../../../domain/wallet/spending';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import { BalanceSplit } from './BalanceSplit';

function RequestRow({ request }: { request: SpendRequest }): ReactNode {
  const { me, memberOf, nameOf, amountText } = useFamily();
  const reviewRequest = useCommand('reviewRequest');
  const cancelRequest = useCommand('cancelRequest');
  const { id: requestId, memberId, title, amount, unit } = request;
  return (
    <Row
      title={title}
      detail={`${nameOf(memberId)} · ${amountText(amount, unit)}`}
      leading={<Avatar member={memberOf(memberId)} size={32} />}
    >
      {may(me, 'editWallet') && <BalanceSplit memberId={memberId} unit={unit} />}
      <View className="flex-row flex-wrap gap-2 pt-1">
        {may(me, 'editWallet') ? (
          <>
            <Button
              label={t('chores.approve')}
              spokenLabel={t('wallet.approveNamed', { title })}
              onPress={() => reviewRequest({ requestId, verdict: 'approve' })}
            />
            <Button
              look="secondary"
              label={t('common.decline')}
              spokenLabel={t('wallet.declineNamed', { title })}
              onPress={() => reviewRequest({ requestId, verdict: 'reject' })}
            />
          </>
        ) : (
          memberId === me.id && (
            <Button
              look="secondary"
              label={t('wallet.cancelRequest')}
              onPress={() => cancelRequest({ requestId })}
            />
          )
        )}
      </View>
    </Row>
  );
}

export function RequestList({ requests }: { requests: SpendRequest[] }): ReactNode {
  if (requests.length === 0) return null;
  return (
    <>
      <SectionLabel text={t('wallet.requests')} />
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </>
  );
}
