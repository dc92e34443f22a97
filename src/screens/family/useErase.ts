import type { Member } from '../../../domain/family/member';
import { afterConfirming } from '../../components/confirm';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

/** A press handler that erases a child profile, after asking. */
export function useErase({ id: memberId, displayName: name }: Member): () => Promise<void> {
  const removeMember = useCommand('removeMember');
  const question = {
    title: t('family.eraseTitle', { name }),
    message: t('family.eraseText'),
    action: t('family.eraseAction'),
  };
  return afterConfirming(question, () => removeMember({ memberId, eraseHistory: true }));
}
