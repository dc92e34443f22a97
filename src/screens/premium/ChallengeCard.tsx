import type { ReactNode } from 'react';
import { View } from 'react-native';
import { may } from '../../../domain/family/member';
import type { Challenge } from '../../../domain/premium/challenge';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { afterConfirming } from '../../components/confirm';
import { Pills, type PillProps } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Hint, Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { bonusText } from './bonusText';

const statusLooks: Record<Challenge['status'] | 'closing', Omit<PillProps, 'text'>> = {
  active: { icon: 'flag' },
  closing: { icon: 'hourglass-top' },
  won: { tone: 'success', icon: 'emoji-events' },
  expired: { icon: 'timer-off' },
};

export function ChallengeCard({ challenge }: { challenge: Challenge }): ReactNode {
  const { me, household, today, memberOf, nameOf } = useFamily();
  const cancelChallenge = useCommand('cancelChallenge');
  const { id, memberId, approvedCount, targetCount, lastDay, status } = challenge;
  const shownStatus = status === 'active' && lastDay < today ? 'closing' : status;
  const progress = t('premium.progress', { done: approvedCount, count: targetCount });
  const question = {
    title: t('premium.cancelTitle'),
    message: t('premium.cancelText'),
    action: t('common.delete'),
  };

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar member={memberOf(memberId)} />
        <View className="flex-1">
          <Text variant="strong">{nameOf(memberId)}</Text>
          <Hint>{progress}</Hint>
        </View>
        {status === 'active' && may(me, 'editWallet') && (
          <IconButton
            look="quiet"
            icon="delete-outline"
            label={t('premium.cancel')}
            onPress={afterConfirming(question, () => cancelChallenge({ challengeId: id }))}
          />
        )}
      </View>
      <ProgressBar share={approvedCount / targetCount} label={progress} />
      <Pills
        pills={[
          {
            ...statusLooks[shownStatus],
            text: t(`premium.challengeStatuses.${shownStatus}`, {
              day: formatRelativeDay(lastDay, today),
            }),
          },
          {
            tone: 'accent',
            text: t('premium.bonusOf', { amount: bonusText(challenge, household) }),
          },
        ]}
      />
    </Card>
  );
}
