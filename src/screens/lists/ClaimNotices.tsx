import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mayClaimWishes } from '../../../domain/lists/claim';
import type { List } from '../../../domain/lists/list';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useWishClaims } from '../../hooks/lists/useLists';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

/** Says that claims are secret, and which of the viewer's have lost their wish. */
export function ClaimNotices({ list }: { list: List }): ReactNode {
  const { me } = useFamily();
  const claims = useWishClaims(list) ?? [];
  const releaseWish = useCommand('releaseWish');
  if (!mayClaimWishes(me, list)) return null;

  const lost = claims.filter(
    ({ buyerId, deletedWish }) => buyerId === me.id && deletedWish !== null,
  );
  return (
    <View className="gap-2 pb-2">
      <View className="flex-row items-center gap-2 px-2">
        <Icon name="visibility-off" size={18} color="soft" />
        <Hint className="flex-1">{t('lists.claimsAreSecret')}</Hint>
      </View>
      {lost.map(({ id, deletedWish }) => (
        <Notice
          key={id}
          tone="warning"
          icon="card-giftcard"
          text={t('lists.claimedWishDeleted', { text: deletedWish ?? '' })}
        >
          <Button
            look="plain"
            label={t('common.dismiss')}
            onPress={() =>
              releaseWish({ listId: list.id, listHouseholdId: list.householdId, itemId: id })
            }
          />
        </Notice>
      ))}
    </View>
  );
}
