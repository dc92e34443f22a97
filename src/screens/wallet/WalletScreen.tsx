import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isParent, type Member } from '../../../domain/family/member';
import { isZero, units } from '../../../domain/wallet/amount';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { Hint, Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useWaitingRequests, useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import { PayDayLink } from '../payDay/PayDayLink';
import { AutoPayoutNotice } from './AutoPayoutNotice';
import { HandOverNotice } from './HandOverNotice';
import { MemberWallet } from './MemberWallet';
import { RequestList } from './RequestList';
import { RewardsLink } from './RewardsLink';

function BalanceRow({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const { data: wallet, status, balances } = useWallet(member.id);
  const holdsSomething = wallet && units.some((unit) => !isZero(wallet[unit]));
  if (!member.active && !holdsSomething) return null;
  return (
    <Row
      title={member.displayName}
      spokenDetail={balances.join(', ')}
      pills={member.active ? [] : [{ text: t('family.formerMember') }]}
      leading={<Avatar member={member} />}
      onPress={() => navigation.navigate('MemberWallet', { memberId: member.id })}
    >
      <View className="flex-row flex-wrap gap-x-4">
        {balances.map((balance) => (
          <Text key={balance} variant="heading" color="accent">
            {balance}
          </Text>
        ))}
        {!wallet && (
          <Hint>{status === 'loading' ? t('common.loading') : t('common.notLoadedTitle')}</Hint>
        )}
      </View>
    </Row>
  );
}

export function WalletScreen(): ReactNode {
  const { me, everyone } = useFamily();
  const requests = useWaitingRequests();
  return (
    <Screen title={t('common.tabs.Wallet')}>
      {isParent(me) ? (
        <Scroll>
          <AutoPayoutNotice />
          {everyone.map(({ id }) => (
            <HandOverNotice key={id} memberId={id} />
          ))}
          <RequestList requests={requests} />
          <PayDayLink />
          <SectionLabel text={t('wallet.balances')} />
          {everyone.map((member) => (
            <BalanceRow key={member.id} member={member} />
          ))}
          <SectionLabel text={t('wallet.spending')} />
          <RewardsLink />
        </Scroll>
      ) : (
        <MemberWallet memberId={me.id} />
      )}
    </Screen>
  );
}
