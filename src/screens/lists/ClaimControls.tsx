import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { List, ListItem } from '../../../domain/lists/list';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { useFamily } from '../../context/FamilyContext';
import { useWishClaims } from '../../hooks/lists/useLists';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

interface Props {
  list: List;
  item: ListItem;
}

/** Who is getting a wish. Draws nothing for those from whom that is a secret. */
export function ClaimControls({ list, item: { id, text, done } }: Props): ReactNode {
  const { me } = useFamily();
  const claims = useWishClaims(list);
  const claimWish = useCommand('claimWish');
  const releaseWish = useCommand('releaseWish');
  const wish = { listId: list.id, listHouseholdId: list.householdId, itemId: id };
  const claim = claims?.find((one) => one.id === id);

  if (claim?.buyerId === me.id) {
    return (
      <View className="w-full flex-row flex-wrap items-center justify-between">
        <Pill
          tone={done ? 'warning' : 'success'}
          icon="card-giftcard"
          text={done ? t('lists.boughtMeanwhile') : t('lists.claimedByMe')}
        />
        <Button
          look="plain"
          label={t('lists.release')}
          spokenLabel={t('lists.releaseNamed', { text })}
          onPress={() => releaseWish(wish)}
        />
      </View>
    );
  }
  if (!claims || done) return null;
  if (claim) {
    const claimedBy = t('lists.claimedBy', { name: claim.buyerName });
    return (
      <View className="w-full flex-row">
        <Pill tone="success" icon="card-giftcard" text={claimedBy} />
      </View>
    );
  }
  return (
    <Button
      look="secondary"
      icon="card-giftcard"
      label={t('lists.claim')}
      spokenLabel={t('lists.claimNamed', { text })}
      onPress={() => claimWish(wish)}
      className="grow"
    />
  );
}
