import type { ChatGroup } from '../../../domain/chats/chat';
import { t } from '../../i18n/translate';

export function chatName({ name }: ChatGroup): string {
  return name ?? t('chats.everyone');
}
