import type { ReactNode } from 'react';
import type { Amount } from '../../../domain/wallet/amount';
import type { TextKey } from '../../../domain/words/catalogues';
import { languages } from '../../../domain/words/locale';
import { translatorFor } from '../../../domain/words/translator';
import { Choice } from '../../components/form/Choice';
import { Text } from '../../components/Text';
import { useRewards } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import { rewardIdeas } from './treats';

interface Idea {
  title: string;
  picture: string;
  points: Amount;
}

/** The suggestions that the household does not offer yet. */
export function RewardIdeas({
  title,
  onPick,
}: {
  title: string;
  onPick(idea: Idea): void;
}): ReactNode {
  const { data: rewards = [] } = useRewards();
  const titles = rewards.map((reward) => reward.title);
  // It may have been picked in another language, such as the other parent's.
  const isOffered = (key: TextKey): boolean =>
    languages.some((language) => titles.includes(translatorFor(language)(key)));
  const ideas = rewardIdeas
    .filter(({ name }) => !isOffered(`wallet.rewardIdeas.${name}`))
    .map((idea) => ({ ...idea, title: t(`wallet.rewardIdeas.${idea.name}`) }));
  if (ideas.length === 0) return null;
  return (
    <Choice
      label={t('wallet.ideas')}
      value={title}
      onChange={(picked) => ideas.filter((idea) => idea.title === picked).forEach(onPick)}
      options={ideas.map((idea) => ({
        value: idea.title,
        label: idea.title,
        leading: <Text>{idea.picture}</Text>,
      }))}
    />
  );
}
