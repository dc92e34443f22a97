import type { ReactNode } from 'react';
import {
  canHold,
  isOwner,
  may,
  mayGrant,
  mayManage,
  permissionNames,
  type Member,
  type Permission,
} from '../../../domain/family/member';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/form/Toggle';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

function PermissionToggle({
  member,
  permission,
}: {
  member: Member;
  permission: Permission;
}): ReactNode {
  const { me } = useFamily();
  const setPermission = useCommand('setPermission');
  const isBeyondMe =
    mayManage(me, member) && !may(member, permission) && !mayGrant(me, member, permission);
  return (
    <Toggle
      label={t(`family.permissions.${permission}`)}
      value={may(member, permission)}
      isDisabled={!mayManage(me, member) || isBeyondMe}
      hint={isBeyondMe ? t('family.cannotGrant') : undefined}
      onChange={(granted) => setPermission({ memberId: member.id, permission, granted })}
    />
  );
}

export function PermissionsCard({ member }: { member: Member }): ReactNode {
  const { me } = useFamily();
  return (
    <Card>
      {permissionNames
        .filter((permission) => canHold(member.role, permission))
        .map((permission) => (
          <PermissionToggle key={permission} member={member} permission={permission} />
        ))}
      {!mayManage(me, member) && (
        <Hint>{isOwner(member) ? t('family.ownerMayAll') : t('family.notOwnPermissions')}</Hint>
      )}
    </Card>
  );
}
