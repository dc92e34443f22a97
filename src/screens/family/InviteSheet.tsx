import { createURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { formatCode, inviteLinkPath } from '../../../domain/family/codes';
import { grantableRoles, type GrantableRole } from '../../../domain/family/commands';
import { CodeMaker } from '../../components/CodeMaker';
import { Choice, optionsOf } from '../../components/form/Choice';
import { Sheet } from '../../components/Sheet';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

export function InviteSheet(): ReactNode {
  const { household } = useFamily();
  const createInvite = useCommand('createInvite');
  const [role, setRole] = useState<GrantableRole>('parent');
  return (
    <Sheet title={t('family.inviteTitle')}>
      <Choice
        value={role}
        onChange={setRole}
        label={t('family.joinAs')}
        hint={t(`family.roleHints.${role}`)}
        options={optionsOf(grantableRoles, (one) => t(`family.roles.${one}`))}
      />
      <CodeMaker
        // A code carries its role, so another role needs another code.
        key={role}
        create={() => createInvite({ role })}
        hint={t('common.worksOnce')}
        messageFor={(code) =>
          t('family.inviteMessage', {
            name: household.name,
            code: formatCode(code),
            link: createURL(inviteLinkPath(code)),
          })
        }
      />
      <Hint>{t('family.inviteNeedsEmail')}</Hint>
    </Sheet>
  );
}
