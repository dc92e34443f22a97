import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { may } from '../../../domain/family/member';
import { textLimits } from '../../../domain/limits';
import { isPositive, magnitude } from '../../../domain/wallet/amount';
import {
  isInFormerCurrency,
  type LedgerEntry,
  type LedgerKind,
} from '../../../domain/wallet/wallet';
import { IconButton } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Hint, Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useFamily } from '../../context/FamilyContext';
import { formatAmount } from '../../i18n/format';
import { t } from '../../i18n/translate';

const icons: Record<LedgerKind, IconName> = {
  reward: 'task-alt',
  bonus: 'emoji-events',
  manual: 'edit-note',
  payout: 'payments',
  allowance: 'event-repeat',
  spend: 'redeem',
  interest: 'trending-up',
};

interface Props {
  entry: LedgerEntry;
  correction: LedgerEntry | undefined;
}

export const LedgerRow = memo(function LedgerRow({ entry, correction }: Props): ReactNode {
  const navigation = useNavigation();
  const { me, household, nameOf, instantText } = useFamily();
  const { memberId, kind, amount, unit, createdAt, createdBy } = entry;
  const title = entry.reason ?? t(`wallet.ledgerKinds.${kind}`);
  const isCredit = isPositive(amount);
  const time = instantText(createdAt);
  const isByHand = createdBy !== null && (kind === 'manual' || kind === 'payout');
  const canCorrect = may(me, 'editWallet') && !correction && !isInFormerCurrency(entry, household);

  function correct(): void {
    const reason = [...t('wallet.correctionOf', { title })].slice(0, textLimits.reason).join('');
    navigation.navigate('WalletEntry', {
      memberId,
      unit,
      reason,
      kind: isCredit ? 'debit' : 'credit',
      amount: magnitude(amount, unit),
      correctsId: entry.id,
    });
  }

  return (
    <Row
      title={title}
      leading={<Tile icon={icons[kind]} tone={isCredit ? 'success' : 'soft'} size={40} />}
      pills={
        correction && [
          {
            tone: 'warning',
            text: t('wallet.correctedBy', { name: nameOf(correction.createdBy) }),
          },
        ]
      }
      trailing={
        canCorrect && (
          <IconButton
            look="quiet"
            icon="undo"
            label={t('wallet.correct', { title })}
            onPress={correct}
          />
        )
      }
    >
      <View className="flex-row flex-wrap gap-x-2">
        <Text
          variant="label"
          color={isCredit ? 'success' : 'ink'}
        >{`${isCredit ? '+' : ''}${formatAmount(amount, unit, entry.currency)}`}</Text>
        <Hint>{isByHand ? t('wallet.writtenBy', { time, name: nameOf(createdBy) }) : time}</Hint>
      </View>
    </Row>
  );
});
