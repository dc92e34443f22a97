import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useFamily } from '../../context/FamilyContext';
import type { ScreenProps } from '../routes';
import { MemberWallet } from './MemberWallet';

export function MemberWalletScreen({ route: { params } }: ScreenProps<'MemberWallet'>): ReactNode {
  const { nameOf } = useFamily();
  return (
    <Screen title={nameOf(params.memberId)}>
      <MemberWallet memberId={params.memberId} />
    </Screen>
  );
}
