import type { Question } from '../../components/confirm';
import { t } from '../../i18n/translate';

export function transferQuestion(name: string): Question {
  return {
    title: t('family.transferTitle', { name }),
    message: t('family.transferText'),
    action: t('family.transfer'),
  };
}
