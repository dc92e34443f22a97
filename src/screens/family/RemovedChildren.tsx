import type { ReactNode } from 'react';
import { mayErase, type Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';
import { useErase } from './useErase';

function RemovedChildRow({ member }: { member: Member }): ReactNode {
  const erase = useErase(member);
  return (
    <Row
      title={member.displayName}
      detail={t('family.eraseNow')}
      leading={<Avatar member={member} />}
      onPress={erase}
    />
  );
}

/** Child profiles that were removed with their history kept. */
export function RemovedChildren(): ReactNode {
  const { me, everyone } = useFamily();
  const removed = everyone.filter((member) => !member.active && mayErase(me, member));
  if (removed.length === 0) return null;
  return (
    <>
      <SectionLabel text={t('family.removed')} />
      {removed.map((member) => (
        <RemovedChildRow key={member.id} member={member} />
      ))}
    </>
  );
}
