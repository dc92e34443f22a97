import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isParent, may } from '../../../domain/family/member';
import { isCorrection } from '../../../domain/wallet/wallet';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { ScrollList } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { ShowOlder } from '../../components/ShowOlder';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useLedger, useWaitingRequests, useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import { PayDayLink } from '../payDay/PayDayLink';
import { GoalList } from '../saving/GoalList';
import { InterestRow } from '../saving/InterestRow';
import { AllowanceRow } from './AllowanceRow';
import { AutoPayoutNotice } from './AutoPayoutNotice';
import { BalanceSplit } from './BalanceSplit';
import { HandOverNotice } from './HandOverNotice';
import { LedgerRow } from './LedgerRow';
import { RequestList } from './RequestList';
import { RequestNewsList } from './RequestNewsList';
import { RewardsLink } from './RewardsLink';

const entryKinds = ['credit', 'debit', 'payout'] as const;

function BalanceCard({ memberId }: { memberId: string }): ReactNode {
  const { balances } = useWallet(memberId);
  return (
    <Gradient className="items-center gap-1 rounded-hero p-6">
      <Text variant="section" color="white">
        {t('wallet.balance')}
      </Text>
      {(balances.length > 0 ? balances : ['…']).map((balance, index) => (
        <Text
          key={balance}
          variant={index === 0 ? 'hero' : 'heading'}
          color="white"
          className="text-center"
        >
          {balance}
        </Text>
      ))}
      <BalanceSplit memberId={memberId} isOnIndigo />
    </Gradient>
  );
}

/** One member's balance and ledger: a child's Wallet tab, and a parent's view of anyone. */
export function MemberWallet({ memberId }: { memberId: string }): ReactNode {
  const navigation = useNavigation();
  const { me, memberOf } = useFamily();
  const ledger = useLedger(memberId);
  const requests = useWaitingRequests().filter((request) => request.memberId === memberId);
  const member = memberOf(memberId);
  const isChild = member?.active === true && !isParent(member);
  // A correction is newer than its entry, so it is loaded whenever the entry is.
  const corrections = new Map(
    ledger.data?.filter(isCorrection).map((entry) => [entry.refId, entry]),
  );

  return (
    <ScrollList
      items={ledger.data}
      renderItem={(entry) => <LedgerRow entry={entry} correction={corrections.get(entry.id)} />}
      header={
        <>
          <BalanceCard memberId={memberId} />
          {!isParent(me) && <AutoPayoutNotice />}
          <HandOverNotice memberId={memberId} />
          {memberId === me.id && <RequestNewsList />}
          {may(me, 'editWallet') && (
            <View className="flex-row flex-wrap gap-2">
              {entryKinds.map((kind) => (
                <Button
                  key={kind}
                  look="secondary"
                  label={t(`wallet.entryKinds.${kind}`)}
                  onPress={() => navigation.navigate('WalletEntry', { memberId, kind })}
                  className="grow"
                />
              ))}
            </View>
          )}
          {isChild && <GoalList memberId={memberId} />}
          <AllowanceRow memberId={memberId} isOffered={isChild} />
          {isChild && <InterestRow memberId={memberId} />}
          {!isParent(me) && <RewardsLink />}
          {!isParent(me) && <PayDayLink />}
          <RequestList requests={requests} />
          <SectionLabel text={t('common.history')} />
        </>
      }
      empty={
        ledger.data ? (
          <EmptyState icon="savings" title={t('wallet.emptyTitle')} text={t('wallet.emptyText')} />
        ) : (
          <Pending live={ledger} />
        )
      }
      footer={<ShowOlder pages={ledger} />}
    />
  );
}
