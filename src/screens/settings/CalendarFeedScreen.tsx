import { useState, type ReactNode } from 'react';
import { Linking, Platform, Share, View } from 'react-native';
import { looksAfter, type Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { afterConfirming } from '../../components/confirm';
import { CopyButton } from '../../components/CopyButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Hint, Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

/** Android has no app for `webcal:` links, so there the link has to get to a computer. */
function SubscribeButton({ url }: { url: string }): ReactNode {
  return Platform.OS === 'android' ? (
    <Button
      label={t('common.share')}
      onPress={() => Share.share({ message: url })}
      className="grow"
    />
  ) : (
    <Button
      label={t('reminders.subscribe')}
      onPress={() => Linking.openURL(url.replace(/^https?:/, 'webcal:'))}
      className="grow"
    />
  );
}

function FeedCard({ member }: { member: Member }): ReactNode {
  const getCalendarFeed = useCommand('getCalendarFeed');
  const resetCalendarFeed = useCommand('resetCalendarFeed');
  const [feed, setFeed] = useState<{ url: string }>();
  const resetQuestion = {
    title: t('reminders.resetTitle'),
    message: t('reminders.resetText'),
    action: t('reminders.reset'),
  };
  const forMember = { memberId: member.id };

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar member={member} size={36} />
        <Text variant="strong" className="flex-1">
          {member.displayName}
        </Text>
      </View>
      {feed ? (
        <>
          <Hint selectable>{feed.url}</Hint>
          <View className="flex-row flex-wrap gap-2">
            <SubscribeButton url={feed.url} />
            <CopyButton label={t('reminders.copy')} text={feed.url} />
            <Button
              look="danger"
              label={t('reminders.resetLink')}
              onPress={afterConfirming(resetQuestion, () =>
                resetCalendarFeed(forMember).then(setFeed),
              )}
              className="grow"
            />
          </View>
        </>
      ) : (
        <Button
          look="secondary"
          icon="link"
          label={t('reminders.showLink')}
          spokenLabel={t('reminders.showLinkFor', { name: member.displayName })}
          onPress={() => getCalendarFeed(forMember).then(setFeed)}
        />
      )}
    </Card>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const { me, members } = useFamily();
  return (
    <Screen title={t('reminders.feed')}>
      <Scroll>
        <Notice icon="calendar-month" text={t('reminders.feedText')} />
        {Platform.OS === 'android' && (
          <Notice icon="info-outline" text={t('reminders.feedOnAndroid')} />
        )}
        {members
          .filter((member) => looksAfter(me, member))
          .map((member) => (
            <FeedCard key={member.id} member={member} />
          ))}
      </Scroll>
    </Screen>
  );
}
