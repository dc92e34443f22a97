import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { ChatGroup, Message } from '../../../domain/chats/chat';
import { may } from '../../../domain/family/member';
import { dayAt, timeAt } from '../../../domain/time/zones';
import { ClosedComposer, Composer } from '../../components/Composer';
import { afterConfirming, type Question } from '../../components/confirm';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { Pill } from '../../components/Pill';
import { Scroll } from '../../components/Scroll';
import { ShowOlder } from '../../components/ShowOlder';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useToaster } from '../../context/ToastContext';
import { useAuthors } from '../../hooks/chats/useChatGroups';
import { useThread, type ShownMessage } from '../../hooks/chats/useThread';
import { useCommand } from '../../hooks/sync/useCommand';
import { formatRelativeDay, formatTime } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { OtherBubble, OwnBubble } from './Bubbles';
import { closedText } from './closedText';
import { SafetyGate } from './SafetyGate';
import { SharedWith } from './SharedWith';

function reportQuestion(isFromOtherFamily: boolean): Question {
  return {
    title: t('chats.reportTitle'),
    message: isFromOtherFamily ? t('chats.reportText') : t('chats.reportHomeText'),
    action: t('chats.reportAction'),
  };
}

interface LineProps {
  group: ChatGroup;
  message: ShownMessage;
  previous: Message | undefined;
  onRetry: (() => unknown) | null;
  onDiscard(): unknown;
}

function MessageLine({ group, message, previous, onRetry, onDiscard }: LineProps): ReactNode {
  const { me, household, today, memberOf } = useFamily();
  const { tell } = useToaster();
  const authorOf = useAuthors(group);
  const reportMessage = useCommand('reportMessage');

  const day = dayAt(message.sentAt, household.timeZone);
  const time = formatTime(timeAt(message.sentAt, household.timeZone));
  const startsDay = !previous || dayAt(previous.sentAt, household.timeZone) !== day;
  const startsRun = startsDay || previous.authorId !== message.authorId;
  const isFromOtherFamily = group.linkId !== null && !memberOf(message.authorId)?.active;

  async function report(): Promise<void> {
    await reportMessage({
      chatHouseholdId: group.householdId,
      groupId: group.id,
      messageId: message.id,
    });
    tell(t('chats.reported'));
  }

  return (
    <View className={startsRun ? 'pt-3' : 'pt-1'}>
      {startsDay && (
        <View className="items-center pb-3">
          <Pill tone="accent" text={formatRelativeDay(day, today)} />
        </View>
      )}
      {message.authorId === me.id ? (
        <OwnBubble message={message} time={time} onRetry={onRetry} onDiscard={onDiscard} />
      ) : (
        <OtherBubble
          message={message}
          time={time}
          author={startsRun ? authorOf(message.authorId) : null}
          onReport={afterConfirming(reportQuestion(isFromOtherFamily), report)}
        />
      )}
    </View>
  );
}

export function Thread({ group }: { group: ChatGroup }): ReactNode {
  const { me } = useFamily();
  const { pages, messages, mayHaveGap, send, retry, discard } = useThread(group);
  const mayWrite = may(me, 'chat') && !group.isClosed;
  const discardQuestion = { title: t('chats.discardTitle'), action: t('common.discard') };

  return (
    <>
      {group.linkId !== null && <SharedWith group={group} />}
      {messages.length === 0 ? (
        <Scroll>
          {pages.data ? (
            <EmptyState
              icon="waving-hand"
              title={t('chats.noMessages')}
              text={t('chats.sayHello')}
            />
          ) : (
            <Pending live={pages} />
          )}
        </Scroll>
      ) : (
        <FlatList
          inverted
          data={messages}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 20, paddingVertical: 8 }}
          ListFooterComponent={<ShowOlder pages={pages} />}
          ListHeaderComponent={
            mayHaveGap ? <Hint className="pt-3 text-center">{t('chats.mayHaveGap')}</Hint> : null
          }
          renderItem={({ item, index }) => (
            <MessageLine
              group={group}
              message={item}
              previous={messages[index + 1]}
              onRetry={mayWrite ? () => retry(item.id) : null}
              onDiscard={afterConfirming(discardQuestion, () => discard(item.id))}
            />
          )}
        />
      )}
      {mayWrite ? (
        <SafetyGate>
          <Composer
            label={t('chats.message')}
            button={{ icon: 'send', label: t('chats.send') }}
            returnKey="newline"
            onSubmit={send}
          />
        </SafetyGate>
      ) : (
        <ClosedComposer text={group.isClosed ? closedText(group) : t('chats.readOnly')} />
      )}
    </>
  );
}
