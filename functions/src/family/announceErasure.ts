import type { Household } from '../../../domain/family/household';
import { isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { after, DAY } from '../../../domain/time/durations';
import { shownUnits, type Wallet } from '../../../domain/wallet/wallet';
import { queueFollowUp, type FollowUp } from '../core/followUps';
import { localeOf } from '../core/locale';
import { activeMembers } from '../core/members';
import type { HouseholdScope } from '../core/scope';
import type { Mail } from '../gateways/mail';
import { toWallet } from '../push/destinations';
import { amountIn, phrase, type Notice } from '../push/notice';
import { notifyAfterCommit } from '../push/notify';
import { renderNotice } from '../push/renderNotice';
import { loadWallet } from '../wallet/ledger';

const TRIED_FOR = 7 * DAY;

/** A follow-up, so that the news outlasts a mail outage. */
export const mailDelivery: FollowUp<Mail> = {
  name: 'mailDelivery',
  finish: ({ gateways }, mail) => gateways.mailer.send(mail),
  expiryOf: (_mail, now) => ({ deleteAt: after(now, TRIED_FOR) }),
};

function erasureNotice(child: Member, wallet: Wallet, household: Household): Notice {
  const balances = shownUnits(wallet, household.rewardMode).map((unit) =>
    phrase('notices.lastBalance', { amount: amountIn(household, wallet[unit], unit) }),
  );
  return {
    title: phrase('notices.accountDeleted', { name: child.displayName }),
    body: { kind: 'lines', lines: balances },
    destination: toWallet(household),
  };
}

/** A child's wallet goes with their account, so the parents are told what it held. By mail too, as pushes may be off. */
export async function announceErasure(scope: HouseholdScope, child: Member): Promise<void> {
  const { transaction, household } = scope;
  const notice = erasureNotice(child, await loadWallet(scope, child.id), household);
  notifyAfterCommit(scope, { kind: 'money', to: { who: 'parents' }, notice });

  for (const parent of (await activeMembers(transaction, household.id)).filter(isParent)) {
    const to = (await transaction.get(paths.users, parent.id))?.email;
    const { title, body } = renderNotice(notice, localeOf(parent));
    if (to) queueFollowUp(scope, mailDelivery, { to, subject: title, text: `${title}\n\n${body}` });
  }
}
