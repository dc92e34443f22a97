import type { ReactNode } from 'react';
import { View } from 'react-native';
import { rewardOf, totalRewards } from '../../../domain/chores/chore';
import { may, type Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { afterConfirming } from '../../components/confirm';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

export function ApprovalsHeading({
  member,
  waiting,
}: {
  member: Member;
  waiting: ShownOccurrence[];
}): ReactNode {
  const { me, amountText } = useFamily();
  const approveChores = useCommand('approveChores');

  const ready = waiting.filter(({ isUnsent }) => !isUnsent);
  const count = ready.length;
  const name = member.displayName;
  const total = totalRewards(ready)
    .map(({ rewardAmount, rewardUnit }) => amountText(rewardAmount, rewardUnit))
    .join(' + ');
  const question = {
    title: t('today.approveAllTitle', { count, name }),
    message: total ? t('today.approveAllText', { total }) : undefined,
    action: t('chores.approve'),
    isHarmless: true,
  };
  // The rows on show when the question is asked, and none that arrives while it is open.
  const approvals = ready.map((one) => ({ occurrenceId: one.id, shownReward: rewardOf(one) }));

  return (
    <View className="min-h-[50px] flex-row items-center gap-2 pl-1">
      <Avatar member={member} size={28} />
      <Text role="heading" variant="strong" numberOfLines={1} className="min-w-12 flex-1">
        {name}
      </Text>
      {count > 1 && may(me, 'approve') && (
        <Button
          look="secondary"
          label={[t('today.approveAll', { count }), total].filter(Boolean).join(' · ')}
          spokenLabel={t('today.approveAllFor', { name })}
          onPress={afterConfirming(question, () => approveChores({ approvals }))}
          className="shrink"
        />
      )}
    </View>
  );
}
