import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { PillProps } from '../../components/Pill';
import { useToaster } from '../../context/ToastContext';
import { t } from '../../i18n/translate';

export function askedForPill(): PillProps {
  return { icon: 'hourglass-top', text: t('wallet.requests') };
}

export function AskButton({
  title,
  onAsk,
}: {
  title: string;
  onAsk(): Promise<unknown>;
}): ReactNode {
  const { tell } = useToaster();

  async function ask(): Promise<void> {
    await onAsk();
    tell(t('wallet.asked'));
  }

  return (
    <Button
      label={t('wallet.ask')}
      spokenLabel={t('wallet.askFor', { title })}
      onPress={ask}
      className="grow"
    />
  );
}
