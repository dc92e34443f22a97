import type { ReactNode } from 'react';
import { isParent } from '../../../domain/family/member';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function SetPinSheet({ route: { params } }: ScreenProps<'SetPin'>): ReactNode {
  const { me, nameOf } = useFamily();
  const form = useCommandForm('setPin', { ...params, pin: '' });
  const hint =
    params.memberId === me.id && isParent(me)
      ? t('family.parentPinHint')
      : t('family.childPinHint');
  return (
    <Sheet title={t('family.pinFor', { name: nameOf(params.memberId) })} form={form}>
      <TextField
        {...form.bind('pin')}
        autoFocus
        kind="pin"
        label={t('family.newPin')}
        hint={hint}
        onSubmit={form.submit}
      />
    </Sheet>
  );
}
