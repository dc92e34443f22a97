import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useToaster } from '../context/ToastContext';
import { t } from '../i18n/translate';
import { Button } from './Button';

export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { tell } = useToaster();
  async function copy(): Promise<void> {
    await setStringAsync(text);
    tell(t('common.copied'));
  }
  return (
    <Button look="secondary" icon="content-copy" label={label} onPress={copy} className="grow" />
  );
}
