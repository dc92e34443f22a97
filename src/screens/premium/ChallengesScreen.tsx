import type { ReactNode } from 'react';
import { sortBy } from '../../../domain/collections';
import { may } from '../../../domain/family/member';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { ShowOlder } from '../../components/ShowOlder';
import { useFamily } from '../../context/FamilyContext';
import { useChallenges } from '../../hooks/premium/usePremiumFeatures';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { ChallengeCard } from './ChallengeCard';
import { Locked } from './Locked';

export function ChallengesScreen({ navigation }: ScreenProps<'Challenges'>): ReactNode {
  const { me, hasPremium } = useFamily();
  const challenges = useChallenges();
  const explanation = t('premium.challengesText');
  const none = challenges.data ? (
    <EmptyState icon="emoji-events" title={t('premium.noChallenges')} text={explanation} />
  ) : (
    <Pending live={challenges} />
  );

  return (
    <Screen
      title={t('premium.challenges')}
      action={
        hasPremium &&
        may(me, 'editWallet') && (
          <IconButton
            look="primary"
            icon="add"
            label={t('premium.newChallenge')}
            onPress={() => navigation.navigate('ChallengeEditor')}
          />
        )
      }
    >
      <ScrollList
        // After a lapse, running challenges still finish, so they show below the lock.
        header={!hasPremium && <Locked text={explanation} />}
        items={
          challenges.data && sortBy(challenges.data, ({ status }) => Number(status !== 'active'))
        }
        renderItem={(challenge) => <ChallengeCard challenge={challenge} />}
        empty={hasPremium ? none : undefined}
        footer={<ShowOlder pages={challenges} />}
      />
    </Screen>
  );
}
