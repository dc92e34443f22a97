import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { sortBy } from '../../../domain/collections';
import { isParent, may } from '../../../domain/family/member';
import type { Reward } from '../../../domain/wallet/spending';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useRewards, useWaitingRequests } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { RequestList } from './RequestList';
import { Savings } from './Savings';

function RewardRow({ reward }: { reward: Reward }): ReactNode {
  const navigation = useNavigation();
  const { me, amountText } = useFamily();
  const askForReward = useCommand('askForReward');
  const edit = may(me, 'editWallet')
    ? () => navigation.navigate('RewardEditor', { reward })
    : undefined;
  return (
    <Row
      icon="redeem"
      title={reward.title}
      detail={amountText(reward.amount, reward.unit)}
      onPress={edit}
    >
      {!isParent(me) && (
        <Savings
          memberId={me.id}
          title={reward.title}
          price={reward}
          onAsk={() => askForReward({ rewardId: reward.id })}
        />
      )}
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
