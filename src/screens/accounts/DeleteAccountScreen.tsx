import type { ReactNode } from 'react';
import type { Household } from '../../../domain/family/household';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { afterConfirming } from '../../components/confirm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Hint, Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useMembership } from '../../context/MembershipContext';
import { useToaster } from '../../context/ToastContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useHouseholds, useMembers } from '../../hooks/family/useHouseholds';
import { useCommandIn } from '../../hooks/sync/useCommand';
import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { transferQuestion } from '../family/transferQuestion';

function OwnedHousehold({ household }: { household: Household }): ReactNode {
  const { data: members = [] } = useMembers(household.id);
  const transferOwnership = useCommandIn(household.id, 'transferOwnership');
  const coParents = members.filter(({ active, role }) => active && role === 'parent');
  return (
    <Card>
      <Notice
        tone="danger"
        icon="warning"
        text={t('accounts.ownedWarning', { name: household.name })}
      />
      {coParents.length > 0 && <Hint>{t('accounts.transferOffer')}</Hint>}
      {coParents.map(({ id, displayName }) => (
        <Button
          key={id}
          look="secondary"
          label={t('family.makeOwner', { name: displayName })}
          onPress={afterConfirming(transferQuestion(displayName), () =>
            transferOwnership({ memberId: id }),
          )}
        />
      ))}
    </Card>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const account = useAccountActions();
  const { uid } = useAccount();
  const { tell } = useToaster();
  const signOut = useSignOut();
  const owned = useHouseholds(useMembership().householdIds).filter(
    ({ ownerId }) => ownerId === uid,
  );

  const question = {
    title: t('accounts.deleteQuestion'),
    message:
      owned.length > 0
        ? t('accounts.deleteWithHouseholds', {
            count: owned.length,
            names: formatList(owned.map(({ name }) => name)),
          })
        : t('common.cannotUndo'),
    action: t('common.delete'),
  };

  async function deleteAccount(): Promise<void> {
    await account.deleteAccount({ householdIdsToDelete: owned.map(({ id }) => id) });
    await signOut();
    tell(t('accounts.deleted'));
  }

  return (
    <Screen title={t('accounts.deleteTitle')}>
      <Scroll>
        <Card>
          <Text>{t('accounts.deleteText')}</Text>
          <Hint>{t('accounts.deleteSubscription')}</Hint>
        </Card>
        {owned.map((household) => (
          <OwnedHousehold key={household.id} household={household} />
        ))}
        <Button
          look="danger"
          icon="delete-forever"
          label={t('accounts.deleteMine')}
          onPress={afterConfirming(question, deleteAccount)}
        />
      </Scroll>
    </Screen>
  );
}
