import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { t } from '../../i18n/translate';

export function EnterLinkCodeSheet(): ReactNode {
  const form = useCommandForm('requestLink', { code: '' });
  return (
    <Sheet title={t('links.theirCode')} form={form} submitLabel={t('links.ask')}>
      <TextField
        {...form.bind('code')}
        autoFocus
        kind="code"
        label={t('links.code')}
        hint={t('links.enterHint')}
        onSubmit={form.submit}
      />
    </Sheet>
  );
}
