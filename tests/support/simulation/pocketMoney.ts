import { Person } from '../../../dev/stage/person';
import { sortBy } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { addDays, utcMidnight, weekdayOf } from '../../../domain/time/days';
import { before, DAY } from '../../../domain/time/durations';
import { isZero, negated } from '../../../domain/wallet/amount';
import { isFull, missingFrom } from '../../../domain/wallet/goal';
import { emptyWallet } from '../../../domain/wallet/wallet';
import { storedIn } from '../stored';
import { Simulation, type WeightedAction } from './simulation';

/** The two differ, so that the audit can tell from an entry which period it paid. */
export const allowanceAmounts = { weekly: '2.50', monthly: '9.00' };

const prices = [
  { amount: '1.50', unit: 'money' },
  { amount: '3', unit: 'money' },
  { amount: '6', unit: 'points' },
] as const;

const REWARD_IDS = ['film', 'late-night'];

/** What one child and their parents do with that child's wallet. Much of it is refused. */
export class PocketMoney {
  private readonly memberId: string;
  private readonly wish: { listId: string; itemId: string };
  /** Never deleted, so that some savings last a whole month and earn interest. */
  private readonly bikeId: string;
  private readonly smallGoalIds: string[];

  constructor(
    private readonly simulation: Pick<Simulation, 'pick' | 'submit'>,
    private readonly child: Person,
  ) {
    this.memberId = child.id;
    this.wish = { listId: `wishes-${child.id}`, itemId: `wish-${child.id}` };
    this.bikeId = `bike-${child.id}`;
    this.smallGoalIds = [`ball-${child.id}`, `book-${child.id}`];
  }

  async setUp() {
    const { memberId, simulation } = this;
    await this.adjust('80');
    await simulation.submit('saveGoal', {
      goalId: this.bikeId,
      memberId,
      title: 'Bike',
      amount: '400',
      unit: 'money',
    });
    await simulation.submit('putAside', { goalId: this.bikeId, amount: '60' });
    await simulation.submit('setInterest', { memberId, percent: '2.5' });
    await simulation.submit('saveList', {
      listId: this.wish.listId,
      type: 'wish',
      name: 'Wishes',
      ownerMemberId: memberId,
    });
    await this.addWish();
    await this.saveGoal();
    await this.saveAllowance();
    for (const rewardId of REWARD_IDS) await this.saveReward(rewardId);
  }

  actions(): WeightedAction[] {
    const { memberId, wish, simulation } = this;
    const { pick, submit } = simulation;
    return [
      [3, () => this.adjust(pick(['0.20', '1', '5', '8', '-0.75', '-4']))],
      [
        3,
        () =>
          submit('recordPayout', { memberId, unit: 'money', amount: pick(['0.30', '2', '12']) }),
      ],
      [3, () => this.correct()],
      [2, () => this.saveGoal()],
      [4, () => this.putAside()],
      [3, () => this.askForGoal()],
      [2, () => submit('askForReward', { rewardId: pick(REWARD_IDS) }, this.child)],
      [2, () => submit(pick(['askForWish', 'saveForWish'] as const), wish, this.child)],
      [4, () => this.settleRequest()],
      [2, () => this.changeWhatIsWanted()],
      [2, () => this.changeTerms()],
      [1, () => this.handOver()],
    ];
  }

  private async wallet() {
    const { stage, householdId, id } = this.child;
    return { ...emptyWallet(id), ...(await stage.database.get(paths.wallets(householdId), id)) };
  }

  private adjust(amount: string) {
    return this.simulation.submit('adjustWallet', {
      memberId: this.memberId,
      unit: 'money',
      amount,
      reason: 'Because',
    });
  }

  /** Any recent entry, also one that is a correction or has had one. */
  private async correct() {
    const { stage, householdId, id: memberId } = this.child;
    const recent = await stage.database.list(paths.ledger(householdId), (query) =>
      query
        .where('memberId', '==', memberId)
        .where('createdAt', '>=', before(stage.now, DAY))
        .orderBy('createdAt', 'desc'),
    );
    if (recent.length === 0) return 'nothing to do';
    const { id, amount, unit } = this.simulation.pick(
      sortBy(
        recent,
        (entry) => entry.createdAt,
        (entry) => `${entry.kind} ${entry.amount}`,
      ),
    );
    await this.simulation.submit('adjustWallet', {
      memberId,
      unit,
      amount: negated(amount, unit),
      reason: 'A mistake',
      correctsId: id,
    });
  }

  private saveGoal() {
    const { pick, submit } = this.simulation;
    const goal = { goalId: pick(this.smallGoalIds), memberId: this.memberId, title: 'Toy' };
    return submit(
      'saveGoal',
      { ...goal, ...pick(prices), sharePercent: pick([0, 25, 50, 100]) },
      this.child,
    );
  }

  private async putAside() {
    const { pick, submit } = this.simulation;
    const goal = pick((await this.wallet()).goals);
    await submit(
      'putAside',
      { goalId: goal.id, amount: pick(['1', '3', '-1', missingFrom(goal)]) },
      this.child,
    );
  }

  private async askForGoal() {
    const full = (await this.wallet()).goals.filter(isFull);
    if (full.length === 0) return 'nothing to do';
    await this.simulation.submit(
      'askForGoal',
      { goalId: this.simulation.pick(full).id },
      this.child,
    );
  }

  private async settleRequest() {
    const { pick, submit } = this.simulation;
    const waiting = await storedIn(this.child, paths.spendRequests, {
      memberId: this.memberId,
      status: 'waiting',
    });
    if (waiting.length === 0) return 'nothing to do';
    const requestId = pick(sortBy(waiting, ({ createdAt }) => createdAt)).id;
    const verdict = pick(['approve', 'approve', 'approve', 'reject', 'cancel'] as const);
    if (verdict === 'cancel') await submit('cancelRequest', { requestId }, this.child);
    else await submit('reviewRequest', { requestId, verdict });
  }

  private addWish() {
    const { pick, submit } = this.simulation;
    return submit('addListItem', { ...this.wish, text: 'Kite', target: pick(prices) }, this.child);
  }

  private saveReward(rewardId: string) {
    return this.simulation.submit('saveReward', {
      rewardId,
      title: rewardId,
      ...this.simulation.pick(prices),
    });
  }

  /** Whether or not a request for it is waiting. */
  private changeWhatIsWanted() {
    const { pick, submit } = this.simulation;
    const { listId, itemId } = this.wish;
    return pick([
      () => submit('deleteGoal', { goalId: pick([...this.smallGoalIds, itemId]) }, this.child),
      () =>
        submit('editListItem', { listId, itemId, target: pick(prices), done: false }, this.child),
      () =>
        submit('deleteListItems', { listId, itemIds: [itemId] }, this.child).then(() =>
          this.addWish(),
        ),
      () => this.saveReward(pick(REWARD_IDS)),
    ])();
  }

  /** It often asks for a payment today, which is how a period would come to be paid twice. */
  private saveAllowance() {
    const { pick, submit } = this.simulation;
    const period = pick(['weekly', 'weekly', 'weekly', 'monthly'] as const);
    const payday = addDays(this.child.stage.today, pick([0, 0, 1, 4]));
    return submit('saveAllowance', {
      memberId: this.memberId,
      amount: allowanceAmounts[period],
      unit: 'money',
      period,
      weekday: weekdayOf(payday),
      dayOfMonth: utcMidnight(payday).getUTCDate(),
      nextPayday: pick([payday, null]),
    });
  }

  private changeTerms() {
    const {
      memberId,
      simulation: { pick, submit },
    } = this;
    return pick([
      () => this.saveAllowance(),
      () => submit('stopAllowance', { memberId }).then(() => this.saveAllowance()),
      () => submit('setInterest', { memberId, percent: pick(['0', '1', '2.5', '10']) }),
    ])();
  }

  private async handOver() {
    const { toHandOver } = await this.wallet();
    if (isZero(toHandOver)) return 'nothing to do';
    await this.simulation.submit('markHandedOver', { memberId: this.memberId, amount: toHandOver });
  }
}
