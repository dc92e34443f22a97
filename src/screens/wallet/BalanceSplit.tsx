import type { ReactNode } from 'react';
import type { Unit } from '../../../domain/wallet/amount';
import { balanceParts, partsOf } from '../../../domain/wallet/spending';
import { shownUnits } from '../../../domain/wallet/wallet';
import { Figures } from '../../components/Figures';
import { useFamily } from '../../context/FamilyContext';
import { useWaitingRequests, useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';

interface Props {
  memberId: string;
  /** Without one, each unit that the wallet shows. */
  unit?: Unit;
  isOnIndigo?: boolean;
}

/** A balance as what is free, saved for goals, and held for requests. */
export function BalanceSplit({ memberId, unit, isOnIndigo }: Props): ReactNode {
  const { household, amountText } = useFamily();
  const { data: wallet } = useWallet(memberId);
  const requests = useWaitingRequests();
  if (!wallet) return null;

  const shown = unit ? [unit] : shownUnits(wallet, household.rewardMode);
  return (
    <Figures
      isOnIndigo={isOnIndigo}
      figures={balanceParts.map((part) => ({
        label: t(`saving.parts.${part}`),
        values: shown.map((one) => amountText(partsOf(wallet, requests, one)[part], one)),
      }))}
    />
  );
}
