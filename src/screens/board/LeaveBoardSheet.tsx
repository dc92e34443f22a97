import type { ReactNode } from 'react';
import { accountCalls } from '../../../domain/accounts/calls';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useHome } from '../../context/HomeContext';
import { useLeaveBoard } from '../../hooks/board/useBoardSwitch';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { SignOutButton } from '../accounts/SignOutButton';

function PinForm({ parentId }: { parentId: string }): ReactNode {
  const form = useCheckedForm({
    schema: accountCalls.switchProfile,
    initial: { householdId: useHome().household.id, memberId: parentId, pin: '' },
    showsFailure: true,
    onSubmit: useLeaveBoard(),
  });
  return (
    <>
      <TextField
        {...form.bind('pin')}
        kind="pin"
        label={t('board.parentsPin')}
        hint={t('board.leaveByPin')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('common.continue')} />
    </>
  );
}

export function LeaveBoardSheet(): ReactNode {
  const { handedOverBy } = useAccount();
  return (
    <Sheet title={t('board.leave')}>
      {handedOverBy ? (
        <PinForm parentId={handedOverBy} />
      ) : (
        <Text>{t('board.leaveBySignOut')}</Text>
      )}
      <SignOutButton />
    </Sheet>
  );
}
