import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { sortBy } from '../../../domain/collections';
import { isParent, may } from '../../../domain/family/member';
import { isPositive } from '../../../domain/wallet/amount';
import { isForReward, type Reward } from '../../../domain/wallet/spending';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { Tile } from '../../components/Tile';
import { useFamily } from '../../context/FamilyContext';
import { useRewards, useWaitingRequests } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { askedForPill } from './AskButton';
import { BalanceSplit } from './BalanceSplit';
import { RequestList } from './RequestList';
import { RewardProgress } from './RewardProgress';

function RewardRow({ reward }: { reward: Reward }): ReactNode {
  const navigation = useNavigation();
  const { me, amountText } = useFamily();
  const isAskedFor = useWaitingRequests().some(
    (request) => request.memberId === me.id && isForReward(request, reward),
  );
  const hasPrice = isPositive(reward.amount);
  const edit = may(me, 'editWallet')
    ? () => navigation.navigate('RewardEditor', { reward })
    : undefined;
  return (
    <Row
      leading={<Tile icon="redeem" picture={reward.picture} size={52} />}
      title={reward.title}
      detail={hasPrice ? amountText(reward.amount, reward.unit) : t('wallet.needsPrice')}
      pills={isAskedFor ? [askedForPill()] : []}
      onPress={edit}
    >
      {!isParent(me) && hasPrice && !isAskedFor && <RewardProgress reward={reward} />}
    </Row>
  );
}

export function RewardsScreen({ navigation }: ScreenProps<'Rewards'>): ReactNode {
  const { me } = useFamily();
  const rewards = useRewards();
  const requests = useWaitingRequests();
  return (
    <Screen
      title={t('wallet.rewards')}
      action={
        may(me, 'editWallet') && (
          <IconButton
            look="primary"
            icon="add"
            label={t('wallet.addReward')}
            onPress={() => navigation.navigate('RewardEditor')}
          />
        )
      }
    >
      <ScrollList
        items={
          rewards.data &&
          sortBy(
            rewards.data,
            ({ unit }) => unit,
            ({ amount }) => Number(amount),
          )
        }
        header={!isParent(me) && <BalanceSplit memberId={me.id} />}
        renderItem={(reward) => <RewardRow reward={reward} />}
        empty={
          rewards.data ? (
            <EmptyState
              icon="redeem"
              title={t('wallet.noRewardsTitle')}
              text={t('wallet.noRewardsText')}
            />
          ) : (
            <Pending live={rewards} />
          )
        }
        footer={<RequestList requests={requests} />}
      />
    </Screen>
  );
}
