import { Person } from '../../../dev/stage/person';
import { sortBy } from '../../../domain/collections';
import { isPremium } from '../../../domain/family/household';
import { addDays, utcMidnight, weekdayOf } from '../../../domain/time/days';
import { before, DAY } from '../../../domain/time/durations';
import { isZero, negated } from '../../../domain/wallet/amount';
import { isFull, missingFrom } from '../../../domain/wallet/goal';
import { emptyWallet } from '../../../domain/wallet/wallet';
import { householdOf } from '../stored';
import type { Activity, Move, World } from './world';

/** The two differ, so that the audit can tell from an entry which period it paid. */
export const allowanceAmounts = { weekly: '2.50', monthly: '9.00' };

const prices = [
  { amount: '1.50', unit: 'money' },
  { amount: '3', unit: 'money' },
  { amount: '6', unit: 'points' },
] as const;

const REWARD_IDS = ['film', 'late-night'];

/** What one child and their parents do with that child's wallet. Much of it is refused. */
export class PocketMoney implements Activity {
  private readonly memberId: string;
  private readonly wish: { listId: string; itemId: string };
  /** Never deleted, so that some savings last a whole month and earn interest. */
  private readonly bikeId: string;
  private readonly smallGoalIds: string[];

  constructor(
    private readonly world: World,
    private readonly child: Person,
  ) {
    this.memberId = child.id;
    this.wish = { listId: `wishes-${child.id}`, itemId: `wish-${child.id}` };
    this.bikeId = `bike-${child.id}`;
    this.smallGoalIds = [`ball-${child.id}`, `book-${child.id}`];
  }

  async setUp() {
    const { memberId, world } = this;
    await this.adjust('80');
    await world.submit('saveGoal', {
      goalId: this.bikeId,
      memberId,
      title: 'Bike',
      amount: '400',
      unit: 'money',
    });
    await world.submit('putAside', { goalId: this.bikeId, amount: '60' });
    await world.submit('setInterest', { memberId, percent: '2.5' });
    await world.submit('saveList', {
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

  moves(): Move[] {
    const { memberId, wish, world } = this;
    const { chance, submit } = world;
    return [
      [3, () => this.adjust(chance.pick(['0.20', '1', '5', '8', '-0.75', '-4']))],
      [
        3,
        () =>
          submit('recordPayout', {
            memberId,
            unit: 'money',
            amount: chance.pick(['0.30', '2', '12']),
          }),
      ],
      [3, () => this.correct()],
      [2, () => this.saveGoal()],
      [4, () => this.putAside()],
      [3, () => this.askForGoal()],
      [2, () => submit('askForReward', { rewardId: chance.pick(REWARD_IDS) }, this.child)],
      [2, () => submit(chance.pick(['askForWish', 'saveForWish'] as const), wish, this.child)],
      [4, () => this.settleRequest()],
      [2, () => this.changeWhatIsWanted()],
      [2, () => this.changeTerms()],
      [1, () => this.setAutoPayout()],
      [1, () => this.handOver()],
    ];
  }

  finish() {
    return this.world.runJob('payInterest');
  }

  private wallet() {
    return { ...emptyWallet(this.memberId), ...this.world.stored.wallets.get(this.memberId) };
  }

  private adjust(amount: string) {
    return this.world.submit('adjustWallet', {
      memberId: this.memberId,
      unit: 'money',
      amount,
      reason: 'Because',
    });
  }

  /** Any recent entry, also one that is a correction or has had one. */
  private async correct() {
    const { memberId } = this;
    const since = before(this.world.stage.now, DAY);
    const recent = this.world.stored.ledger
      .all()
      .filter((entry) => entry.memberId === memberId && entry.createdAt >= since);
    if (recent.length === 0) return;
    const { id, amount, unit } = this.world.chance.pick(
      sortBy(
        recent,
        (entry) => entry.createdAt,
        (entry) => `${entry.kind} ${entry.amount}`,
      ),
    );
    await this.world.submit('adjustWallet', {
      memberId,
      unit,
      amount: negated(amount, unit),
      reason: 'A mistake',
      correctsId: id,
    });
  }

  private saveGoal() {
    const { chance, submit } = this.world;
    const goal = { goalId: chance.pick(this.smallGoalIds), memberId: this.memberId, title: 'Toy' };
    return submit(
      'saveGoal',
      { ...goal, ...chance.pick(prices), sharePercent: chance.pick([0, 25, 50, 100]) },
      this.child,
    );
  }

  private async putAside() {
    const { chance, submit } = this.world;
    const goal = chance.pick(this.wallet().goals);
    await submit(
      'putAside',
      { goalId: goal.id, amount: chance.pick(['1', '3', '-1', missingFrom(goal)]) },
      this.child,
    );
  }

  private async askForGoal() {
    const full = this.wallet().goals.filter(isFull);
    if (full.length === 0) return;
    await this.world.submit('askForGoal', { goalId: this.world.chance.pick(full).id }, this.child);
  }

  private async settleRequest() {
    const { chance, submit } = this.world;
    const waiting = this.world.stored.requests
      .all()
      .filter(({ memberId, status }) => memberId === this.memberId && status === 'waiting');
    if (waiting.length === 0) return;
    const requestId = chance.pick(sortBy(waiting, ({ createdAt }) => createdAt)).id;
    const verdict = chance.pick(['approve', 'approve', 'approve', 'reject', 'cancel'] as const);
    if (verdict === 'cancel') await submit('cancelRequest', { requestId }, this.child);
    else await submit('reviewRequest', { requestId, verdict });
  }

  private addWish() {
    const { chance, submit } = this.world;
    return submit(
      'addListItem',
      { ...this.wish, text: 'Kite', target: chance.pick(prices) },
      this.child,
    );
  }

  private saveReward(rewardId: string) {
    return this.world.submit('saveReward', {
      rewardId,
      title: rewardId,
      ...this.world.chance.pick(prices),
    });
  }

  /** Whether or not a request for it is waiting. */
  private changeWhatIsWanted() {
    const { chance, submit } = this.world;
    const { listId, itemId } = this.wish;
    return chance.pick([
      () =>
        submit('deleteGoal', { goalId: chance.pick([...this.smallGoalIds, itemId]) }, this.child),
      () =>
        submit(
          'editListItem',
          { listId, itemId, target: chance.pick(prices), done: false },
          this.child,
        ),
      () =>
        submit('deleteListItems', { listId, itemIds: [itemId] }, this.child).then(() =>
          this.addWish(),
        ),
      () => this.saveReward(chance.pick(REWARD_IDS)),
    ])();
  }

  /** It often asks for a payment today, which is how a period would come to be paid twice. */
  private saveAllowance() {
    const { chance, submit } = this.world;
    const period = chance.pick(['weekly', 'weekly', 'weekly', 'monthly'] as const);
    const payday = addDays(this.child.stage.today, chance.pick([0, 0, 1, 4]));
    return submit('saveAllowance', {
      memberId: this.memberId,
      amount: allowanceAmounts[period],
      unit: 'money',
      period,
      weekday: weekdayOf(payday),
      dayOfMonth: utcMidnight(payday).getUTCDate(),
      nextPayday: chance.pick([payday, null]),
    });
  }

  private changeTerms() {
    const { memberId } = this;
    const { chance, submit } = this.world;
    return chance.pick([
      () => this.saveAllowance(),
      () => submit('stopAllowance', { memberId }).then(() => this.saveAllowance()),
      () => submit('setInterest', { memberId, percent: chance.pick(['0', '1', '2.5', '10']) }),
    ])();
  }

  /** Premium lapses each month, and is bought again only for this. */
  private async setAutoPayout() {
    const { family, stage, chance, submit } = this.world;
    if (!isPremium(await householdOf(family.jo), stage.now))
      await family.jo.buyPremium('chorelark_premium_monthly');
    const autoPayoutDay = weekdayOf(addDays(stage.today, chance.pick([0, 1, 1, 4])));
    await submit('savePreferences', { autoPayoutDay });
  }

  private async handOver() {
    const { toHandOver } = this.wallet();
    if (isZero(toHandOver)) return;
    await this.world.submit('markHandedOver', { memberId: this.memberId, amount: toHandOver });
  }
}
