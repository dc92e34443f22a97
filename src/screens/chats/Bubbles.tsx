import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Message } from '../../../domain/chats/chat';
import { Avatar, type Face } from '../../components/Avatar';
import { Button, IconButton } from '../../components/Button';
import { Gradient } from '../../components/Card';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { ShownMessage } from '../../hooks/chats/useThread';
import { t } from '../../i18n/translate';

export function notSentPill(): PillProps {
  return { tone: 'danger', icon: 'error-outline', text: t('chats.notSent') };
}

interface OwnProps {
  message: ShownMessage;
  time: string;
  /** Null for someone who may no longer write here. */
  onRetry: (() => unknown) | null;
  onDiscard(): unknown;
}

export function OwnBubble({
  message: { text, delivery },
  time,
  onRetry,
  onDiscard,
}: OwnProps): ReactNode {
  return (
    <View className="items-end gap-1">
      <Gradient className="max-w-[82%] rounded-bubble rounded-br-md px-4 py-2.5">
        <Text selectable color="white">
          {text}
        </Text>
        {delivery !== 'failed' && (
          <Text variant="tag" color="white" className="text-right">
            {delivery === 'sending' ? t('chats.sending') : time}
          </Text>
        )}
      </Gradient>
      {delivery === 'failed' && (
        <View className="flex-row items-center gap-1">
          <IconButton
            look="quiet"
            icon="delete-outline"
            label={t('chats.discard')}
            onPress={onDiscard}
          />
          {onRetry ? (
            <Button
              look="danger"
              icon="refresh"
              label={t('chats.retry')}
              onPress={onRetry}
              className="shrink"
            />
          ) : (
            <Pill {...notSentPill()} />
          )}
        </View>
      )}
    </View>
  );
}

interface OtherProps {
  message: Message;
  time: string;
  /** Given for the first message of a run. */
  author: Face | null;
  onReport(): unknown;
}

export function OtherBubble({ message, time, author, onReport }: OtherProps): ReactNode {
  return (
    <View className="flex-row items-start gap-2">
      <View className="w-8">{author && <Avatar member={author} size={32} />}</View>
      <View className="max-w-[78%] shrink rounded-bubble rounded-tl-md border border-edge bg-card px-4 py-2.5">
        {author && (
          <Text variant="tag" color="accent">
            {author.displayName}
          </Text>
        )}
        <Text selectable>{message.text}</Text>
        <Text variant="tag" color="soft" className="text-right">
          {time}
        </Text>
      </View>
      <IconButton look="quiet" icon="outlined-flag" label={t('chats.report')} onPress={onReport} />
    </View>
  );
}
