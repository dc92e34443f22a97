import type { Message, ReadMarker } from '../../../domain/chats/chat';
import { t } from '../../i18n/translate';
import { sendMessage } from '../resources/chats';
import type { Backend } from '../server/backend';
import { PATIENCE } from '../server/timing';
import type { Storage } from '../storage/storage';
import { ChatRows, isAbout, type ChatAddress } from './chatRows';

export interface OutgoingMessage extends ChatAddress, Omit<Message, 'sentAt'> {
  delivery: 'sending' | 'sent' | 'failed';
}

export type LocalMarker = ChatAddress & ReadMarker;

/** One member's outgoing messages, and how far they have read on this phone. */
export class LocalChats {
  private isDelivering = false;

  private constructor(
    private readonly backend: Backend,
    readonly outgoing: ChatRows<OutgoingMessage>,
    readonly markers: ChatRows<LocalMarker>,
  ) {}

  static async open(
    backend: Backend,
    storage: Storage,
    uid: string,
    announce: (news: string) => void,
  ): Promise<LocalChats> {
    const [outgoing, markers] = await Promise.all([
      ChatRows.open<OutgoingMessage>(storage, `${uid}/outgoing`, (trouble) =>
        announce(t(`chats.storage.${trouble}`)),
      ),
      ChatRows.open<LocalMarker>(storage, `${uid}/markers`),
    ]);
    const chats = new LocalChats(backend, outgoing, markers);
    outgoing.remove(({ delivery }) => delivery === 'sent');
    // What the last run left on its way may be out of date, so it waits to be sent by hand.
    chats.setDelivery('failed', ({ delivery }) => delivery === 'sending');
    return chats;
  }

  add(message: OutgoingMessage): void {
    this.outgoing.set([...this.outgoing.all, message]);
    void this.deliverInOrder();
  }

  retry(messageId: string): void {
    this.setDelivery('sending', ({ id }) => id === messageId);
    void this.deliverInOrder();
  }

  drop(messageIds: readonly string[]): void {
    this.outgoing.remove(({ id }) => messageIds.includes(id));
  }

  markRead(marker: LocalMarker): void {
    this.markers.set([...this.markers.all.filter((other) => !isAbout(other, marker.chat)), marker]);
  }

  forget(isLost: (address: ChatAddress) => boolean): void {
    this.outgoing.remove(isLost);
    this.markers.remove(isLost);
  }

  close(): void {
    this.outgoing.close();
    this.markers.close();
  }

  async wipe(): Promise<void> {
    await Promise.all([this.outgoing.wipe(), this.markers.wipe()]);
  }

  /** One at a time, as the server dates each message when it arrives. */
  private async deliverInOrder(): Promise<void> {
    if (this.isDelivering) return;
    this.isDelivering = true;
    const oldest = (): OutgoingMessage | undefined =>
      this.outgoing.all.find(({ delivery }) => delivery === 'sending');
    for (let next = oldest(); next; next = oldest()) await this.deliver(next);
    this.isDelivering = false;
  }

  private async deliver(message: OutgoingMessage): Promise<void> {
    try {
      await sendMessage(this.backend, message.chat, message);
      // It stays on show while the thread catches up.
      this.setDelivery('sent', ({ id }) => id === message.id);
      setTimeout(() => this.drop([message.id]), PATIENCE);
    } catch {
      // Those behind it must not overtake it.
      this.setDelivery(
        'failed',
        (other) => other.delivery === 'sending' && isAbout(other, message.chat),
      );
    }
  }

  private setDelivery(
    delivery: OutgoingMessage['delivery'],
    applies: (message: OutgoingMessage) => boolean,
  ): void {
    const { all } = this.outgoing;
    if (all.some(applies))
      this.outgoing.set(all.map((one) => (applies(one) ? { ...one, delivery } : one)));
  }
}
