import type { ReactNode } from 'react';
import { useIsClockWrong } from '../hooks/account/useIsClockWrong';
import { t } from '../i18n/translate';
import { Notice } from './Notice';

export function WrongClockNotice(): ReactNode {
  return (
    useIsClockWrong() && <Notice tone="warning" icon="schedule" text={t('common.wrongClock')} />
  );
}
