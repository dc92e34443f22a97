import type { CommandInput } from '../../../domain/commands';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { HOUR } from '../../../domain/time/durations';
import { DEFAULT_LANGUAGE } from '../../../domain/words/locale';
import { translatorFor } from '../../../domain/words/translator';
import { queueFollowUp, type FollowUp } from '../core/followUps';
import { checkRateLimits } from '../core/rateLimit';
import type { CommandScope } from '../core/scope';
import { requireOwnOrSharedChat } from './groups';

// A report is for our own support.
const t = translatorFor(DEFAULT_LANGUAGE);

/** A follow-up, so that a report outlasts a mail outage. */
export const reportDelivery: FollowUp<{ text: string }> = {
  name: 'reportDelivery',
  finish({ gateways }, { text }) {
    return gateways.mailer.send({
      to: gateways.supportAddress,
      subject: t('mail.report.subject'),
      text,
    });
  },
};

export async function reportMessage(
  scope: CommandScope,
  { chatHouseholdId, groupId, messageId }: CommandInput<'reportMessage'>,
): Promise<void> {
  const { transaction, household, caller } = scope;
  await requireOwnOrSharedChat(scope, chatHouseholdId, groupId);
  const messages = paths.messages(chatHouseholdId, groupId);
  const message = await transaction.get(messages, messageId);
  if (!message) throw new Refusal('chatGone');
  permit(message.authorId !== caller.id);

  const reports = await checkRateLimits(scope, {
    who: caller.id,
    limit: limits.reportsPerHour,
    per: HOUR,
    reason: 'reportLimit',
  });
  reports.count();
  const text = [
    t('mail.report.facts', {
      reporterId: caller.id,
      householdId: household.id,
      authorId: message.authorId,
      path: `${messages}/${messageId}`,
      sentAt: message.sentAt.toISOString(),
    }),
    '',
    ...message.text.split(/\r\n?|\n/).map((line) => `> ${line}`),
  ].join('\n');
  queueFollowUp(scope, reportDelivery, { text });
}
