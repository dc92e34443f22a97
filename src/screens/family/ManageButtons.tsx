import type { ReactNode } from 'react';
import {
  isChildProfile,
  isOwner,
  isParent,
  mayErase,
  type Member,
} from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { afterConfirming } from '../../components/confirm';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import { transferQuestion } from './transferQuestion';
import { useDepartureQuestion } from './useDepartureQuestion';
import { useErase } from './useErase';

/** For a parent who may manage this member. */
export function ManageButtons({ member }: { member: Member }): ReactNode {
  const { me } = useFamily();
  const setRole = useCommand('setRole');
  const transferOwnership = useCommand('transferOwnership');
  const removeMember = useCommand('removeMember');
  const { id: memberId, displayName: name } = member;
  const otherRole = isParent(member) ? 'child' : 'parent';

  const roleQuestion = {
    title: t(`family.makeRole.${otherRole}`, { name }),
    message: t(`family.roleHints.${otherRole}`),
    action: t('family.changeRole'),
  };
  const removeQuestion = {
    title: t('family.removeTitle', { name }),
    message: t('family.removeText'),
    action: t('family.removeAction'),
  };
  const afterWarning = useDepartureQuestion(member);
  const erase = useErase(member);

  return (
    <>
      {!isChildProfile(member) && (
        <Button
          look="secondary"
          label={roleQuestion.title}
          onPress={afterWarning(roleQuestion, () => setRole({ memberId, role: otherRole }))}
        />
      )}
      {isOwner(me) && isParent(member) && (
        <Button
          look="secondary"
          label={t('family.makeOwner', { name })}
          onPress={afterConfirming(transferQuestion(name), () => transferOwnership({ memberId }))}
        />
      )}
      <Button
        look="danger"
        icon="person-remove"
        label={t('family.remove')}
        onPress={afterWarning(removeQuestion, () => removeMember({ memberId }))}
      />
      {mayErase(me, member) && <Button look="quiet" label={t('family.erase')} onPress={erase} />}
    </>
  );
}
