import { FAMILY_CHAT_ID, type ChatGroup } from '../../../domain/chats/chat';
import { t } from '../../i18n/translate';

export function chatName({ id, name }: ChatGroup): string {
  return id === FAMILY_CHAT_ID ? t('chats.everyone') : name;
}
