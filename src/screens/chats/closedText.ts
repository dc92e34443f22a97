import type { ChatGroup } from '../../../domain/chats/chat';
import { t } from '../../i18n/translate';

/** Whoever is still in a closed shared chat belongs to the family that was let in. */
export function closedText({ linkId }: ChatGroup): string {
  return t(linkId === null ? 'chats.closed' : 'chats.closedByOtherFamily');
}
