import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../context/FamilyContext';
import { useRecentWins } from '../../hooks/premium/usePremiumFeatures';
import { t } from '../../i18n/translate';
import { bonusText } from '../premium/bonusText';

export function ChallengeWins(): ReactNode {
  const { me, household, nameOf } = useFamily();
  return useRecentWins().map((challenge) => (
    <Notice
      key={challenge.id}
      tone="success"
      icon="emoji-events"
      text={t(challenge.memberId === me.id ? 'today.youWon' : 'today.memberWon', {
        name: nameOf(challenge.memberId),
        amount: bonusText(challenge, household),
      })}
    />
  ));
}
