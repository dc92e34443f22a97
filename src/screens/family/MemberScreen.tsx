import type { ReactNode } from 'react';
import { View } from 'react-native';
import { maySetAbsences } from '../../../domain/chores/chore';
import { profileDraftOf } from '../../../domain/edits/drafts';
import {
  isChildProfile,
  isOwner,
  isParent,
  looksAfter,
  mayChooseTodayLook,
  mayManage,
  maySetPin,
} from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { Hint, Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useLeaveWhenGone } from '../../hooks/ui/useLeaveWhenGone';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { DeviceList } from './DeviceList';
import { ManageButtons } from './ManageButtons';
import { PermissionsCard } from './PermissionsCard';
import { TodayLookCard } from './TodayLookCard';
import { useDepartureQuestion } from './useDepartureQuestion';

function LeaveButton(): ReactNode {
  const { me, household } = useFamily();
  const leaveHousehold = useCommand('leaveHousehold');
  const afterWarning = useDepartureQuestion(me);
  if (isOwner(me)) return <Hint className="px-1">{t('family.ownerCannotLeave')}</Hint>;
  const question = {
    title: t('family.leaveTitle', { name: household.name }),
    message: t('family.leaveText'),
    action: t('family.leaveAction'),
  };
  return (
    <Button
      look="danger"
      icon="logout"
      label={t('family.leave')}
      onPress={afterWarning(question, () => leaveHousehold({}))}
    />
  );
}

export function MemberScreen({ navigation, route: { params } }: ScreenProps<'Member'>): ReactNode {
  const { me, members } = useFamily();
  const member = members.find(({ id }) => id === params.memberId);
  useLeaveWhenGone(!member, t('problems.memberGone'));
  if (!member) return null;

  return (
    <Screen title={t(`family.roles.${member.role}`)}>
      <Scroll>
        <View className="items-center gap-2 pb-2">
          <Avatar member={member} size={72} />
          <Text variant="title" className="text-center">
            {member.displayName}
          </Text>
        </View>
        {looksAfter(me, member) && (
          <Row
            icon="face"
            title={t('family.nameAndFace')}
            onPress={() => navigation.navigate('ProfileEditor', { draft: profileDraftOf(member) })}
          />
        )}
        {maySetAbsences(me) && !isParent(member) && (
          <Row
            icon="auto-awesome"
            title={t('family.starters')}
            onPress={() => navigation.navigate('Starters', params)}
          />
        )}
        {maySetPin(me, member) && (
          <Row
            icon="pin"
            title={member.hasPin ? t('family.changePin') : t('family.setPin')}
            onPress={() => navigation.navigate('SetPin', params)}
          />
        )}
        {mayChooseTodayLook(me, member) && <TodayLookCard child={member} />}
        {isParent(me) && isChildProfile(member) && <DeviceList member={member} />}
        <SectionLabel text={t('family.allowedTo')} />
        <PermissionsCard member={member} />
        {mayManage(me, member) && <ManageButtons member={member} />}
        {member.id === me.id && !isChildProfile(me) && <LeaveButton />}
      </Scroll>
    </Screen>
  );
}
