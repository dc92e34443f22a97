import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { maySetAbsences } from '../../../domain/chores/chore';
import { isParent } from '../../../domain/family/member';
import { awaitsAnswerFrom } from '../../../domain/links/link';
import { Avatar } from '../../components/Avatar';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { useFamily } from '../../context/FamilyContext';
import { useLinks } from '../../hooks/family/useLinks';
import { t } from '../../i18n/translate';
import { RemovedChildren } from './RemovedChildren';

function ParentTools(): ReactNode {
  const navigation = useNavigation();
  const { me, household } = useFamily();
  const hasLinkRequest = useLinks().data?.some((link) => awaitsAnswerFrom(link, household.id));
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon="child-care"
          label={t('family.addChild')}
          onPress={() => navigation.navigate('AddChild')}
          className="grow"
        />
        <Button
          look="secondary"
          icon="person-add"
          label={t('family.invite')}
          onPress={() => navigation.navigate('Invite')}
          className="grow"
        />
      </View>
      <SectionLabel text={t('family.life')} />
      <Row
        icon="tablet"
        title={t('board.title')}
        detail={t('board.summary')}
        onPress={() => navigation.navigate('Boards')}
      />
      {maySetAbsences(me) && (
        <Row
          icon="luggage"
          title={t('away.title')}
          detail={t('away.summary')}
          onPress={() => navigation.navigate('Away')}
        />
      )}
      <Row
        icon="diversity-3"
        title={t('links.title')}
        detail={t('links.summary')}
        pills={hasLinkRequest ? [{ tone: 'danger', text: t('links.requestWaiting') }] : []}
        onPress={() => navigation.navigate('Links')}
      />
      <RemovedChildren />
    </>
  );
}

export function FamilyScreen(): ReactNode {
  const navigation = useNavigation();
  const { me, members } = useFamily();
  return (
    <Screen
      title={t('common.tabs.Family')}
      action={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Scroll>
        {members.map((member) => (
          <Row
            key={member.id}
            title={member.displayName}
            pills={[
              { text: t(`family.roles.${member.role}`) },
              ...(member.id === me.id ? [{ tone: 'accent', text: t('family.you') } as const] : []),
            ]}
            leading={<Avatar member={member} />}
            onPress={
              isParent(me) || member.id === me.id
                ? () => navigation.navigate('Member', { memberId: member.id })
                : undefined
            }
          />
        ))}
        {isParent(me) && <ParentTools />}
      </Scroll>
    </Screen>
  );
}
