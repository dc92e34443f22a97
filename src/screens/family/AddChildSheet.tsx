import { useState, type ReactNode } from 'react';
import { commandSchemas } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { TextField } from '../../components/form/TextField';
import { LegalLinks } from '../../components/LegalLinks';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function AddChildSheet({ navigation }: ScreenProps<'AddChild'>): ReactNode {
  const { me } = useFamily();
  const addChild = useCommand('addChild');
  const [added, setAdded] = useState<{ memberId: string }>();
  const form = useCheckedForm({
    schema: commandSchemas.addChild,
    initial: { displayName: '', pin: '' },
    onSubmit: async (input) => setAdded(await addChild(input)),
  });
  const offerStarters =
    added && may(me, 'assignChores') ? () => navigation.replace('Starters', added) : undefined;

  return (
    <Sheet title={t('family.addChild')} form={form} onSaved={offerStarters}>
      <TextField
        {...form.bind('displayName')}
        autoFocus
        kind="name"
        label={t('common.name')}
        hint={t('family.childNameHint')}
      />
      <TextField
        {...form.bind('pin')}
        kind="pin"
        label={t('family.pin')}
        hint={t('family.childPinHint')}
        onSubmit={form.submit}
      />
      <Notice icon="shield" text={t('family.consent')} />
      <LegalLinks />
    </Sheet>
  );
}
