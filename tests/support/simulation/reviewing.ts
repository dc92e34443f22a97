import type { Person } from '../../../dev/stage/person';
import { rewardOf } from '../../../domain/chores/chore';
import type { Occurrence } from '../../../domain/chores/occurrence';
import type { Activity, Move, World } from './world';

const approvalOf = (seen: Occurrence) => ({ occurrenceId: seen.id, shownReward: rewardOf(seen) });

/** Parents approve work, or send it back. */
export class Reviewing implements Activity {
  constructor(private readonly world: World) {}

  moves(): Move[] {
    const { withOne } = this.world.chance;
    return [
      [20, () => withOne(this.waiting(), (seen) => this.review(seen))],
      [2, () => withOne(this.waiting(), (seen) => this.bothReview(seen))],
      [2, () => withOne(this.waiting(), ({ assigneeId }) => this.approveAllOf(assigneeId))],
    ];
  }

  private waiting() {
    return this.world.occurrences(({ status }) => status === 'submitted');
  }

  private review(seen: Occurrence, parent?: Person) {
    const verdict = this.world.chance.happens(0.7) ? 'approve' : 'reject';
    return this.world.submit('reviewChore', { ...approvalOf(seen), verdict }, parent);
  }

  private async bothReview(seen: Occurrence) {
    for (const parent of this.world.parents()) await this.review(seen, parent);
  }

  private approveAllOf(memberId: string) {
    const theirs = this.waiting().filter(({ assigneeId }) => assigneeId === memberId);
    return this.world.submit('approveChores', { approvals: theirs.map(approvalOf) });
  }
}
