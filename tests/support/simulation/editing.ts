import isEqual from 'fast-deep-equal';
import type { Person } from '../../../dev/stage/person';
import { kindOf, sharings, type Chore } from '../../../domain/chores/chore';
import { choreDraftOf } from '../../../domain/edits/drafts';
import { editBetween } from '../../../domain/edits/editRules';
import { isSavedAsMeant } from './auditEdit';
import { ChoreForms, type ChoreForm, type Kind } from './choreForms';
import type { Activity, Move, World } from './world';

/** Together they stay under the free limit, as Premium comes and goes. */
const MOST_ACTIVE: Record<Kind, number> = { calendar: 6, afterDone: 2, oneOff: 6 };

/** Parents add, edit and delete chores, at times both at once. */
export class Editing implements Activity {
  private readonly forms: ChoreForms;
  /** An editor that stays open while life goes on. */
  private leftOpen: { parent: Person; opened: ChoreForm } | null = null;

  constructor(private readonly world: World) {
    this.forms = new ChoreForms(world);
  }

  async setUp() {
    for (const sharing of sharings)
      await this.world.submit('saveChore', this.forms.fresh('calendar', sharing));
    await this.add('afterDone');
    await this.add('oneOff');
  }

  moves(): Move[] {
    const { submit, chance } = this.world;
    const withChore = (act: (chore: Chore) => Promise<unknown>) =>
      chance.withOne(this.active(), act);
    return [
      [10, () => this.add('oneOff')],
      [3, () => this.add('calendar')],
      [1, () => this.add('afterDone')],
      [3, () => withChore((chore) => this.save(this.world.parents()[0], choreDraftOf(chore)))],
      this.leftOpen
        ? [40, () => this.saveLeftOpen()]
        : [2, () => withChore((chore) => this.bothEdit(chore))],
      [1, () => withChore(({ id }) => submit('deleteChore', { choreId: id }))],
    ];
  }

  private active() {
    return this.world.stored.chores.all().filter(({ archived }) => !archived);
  }

  private async add(kind: Kind) {
    if (this.active().filter((chore) => kindOf(chore) === kind).length < MOST_ACTIVE[kind])
      await this.world.submit('saveChore', this.forms.fresh(kind));
  }

  private bothEdit(chore: Chore) {
    const [quicker, slower] = this.world.parents();
    const opened = choreDraftOf(chore);
    this.leftOpen = { parent: slower, opened };
    return this.save(quicker, opened);
  }

  private saveLeftOpen() {
    const { parent, opened } = this.leftOpen!;
    this.leftOpen = null;
    return this.save(parent, opened);
  }

  private async save(parent: Person, opened: ChoreForm) {
    const { stored, journal, submit } = this.world;
    const storedForm = () => choreDraftOf(stored.chores.get(opened.choreId));
    const before = storedForm();
    const change = this.forms.change(opened);
    const filledIn = { ...opened, ...change } as ChoreForm;
    if (isEqual(filledIn, opened)) return;
    const outcome = await submit('saveChore', editBetween('saveChore', opened, filledIn), parent);
    if (outcome !== 'done') return;

    if (!isEqual(before, opened)) journal.note('Edits of a chore that had been edited meanwhile');
    if (!isSavedAsMeant({ opened, change, before, after: storedForm() }))
      journal.fault('A parent’s edit was lost', opened.choreId);
  }
}
