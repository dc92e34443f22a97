import { Person } from '../../../dev/stage/person';
import type { ListType } from '../../../domain/lists/list';
import type { Reason } from '../../../domain/refusal';
import type { Source } from '../../../src/data/live/source';
import { openMemberData, type MemberData } from '../../../src/data/memberData';
import { createListEditor } from '../../../src/data/outbox/listEditor';
import type { Queueable } from '../../../src/data/outbox/queued';
import { withQueuedEdits } from '../../../src/data/outbox/withQueued';
import { itemsSource } from '../../../src/data/resources/lists';
import { eventually } from '../eventually';
import { Device } from './device';
import { Wire } from './wire';

/** The app's cache and outbox on a device, without the screens. */
export class HeadlessPhone extends Device {
  readonly refusals: Reason[] = [];
  data!: MemberData;
  private person!: Person;

  static async of(person: Person) {
    const phone = new HeadlessPhone(await Wire.open(person.stage));
    phone.person = person;
    await phone.signInAs(person);
    await phone.open();
    return phone;
  }

  readonly enqueue = (...commands: Queueable[]) =>
    this.data.outbox.add(this.person.householdId, commands, new Date());

  /** Starts to watch a source, and waits until there is something to show. */
  async watch(source: Source<unknown>) {
    this.data.live.watch(source, () => undefined);
    await eventually(() => expect(this.data.live.read(source).data).toBeDefined());
  }

  listEditor(householdId: string, id: string, type: ListType = 'shopping') {
    return createListEditor(this.data, { id, householdId, type }, this.enqueue, () => undefined);
  }

  shownItems(householdId: string, listId: string, type: ListType = 'shopping') {
    return withQueuedEdits(
      { id: listId, type },
      this.data.live.read(itemsSource(householdId, listId)).data!,
      this.data.outbox.commands,
    );
  }

  async restart() {
    this.data.close();
    await this.reboot();
    await this.open();
  }

  override async switchOff() {
    this.data.close();
    await super.switchOff();
  }

  private async open() {
    this.data = await openMemberData(this.services, this.person.id, {
      announce: () => undefined,
      complain: ({ details }) => this.refusals.push(details.reason),
    });
  }
}
