import { isInChat } from '../../../domain/chats/chat';
import type { CommandInput } from '../../../domain/commands';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { startFollowUp, type FollowUp } from '../core/followUps';
import { checkHourlyLimit } from '../core/hourlyLimit';
import type { CommandScope } from '../core/scope';
import { requireActiveLink } from '../links/links';

/** A follow-up, so that a report outlasts a mail outage. */
export const reportDelivery: FollowUp<{ text: string }> = {
  name: 'reportDelivery',
  finish: ({ gateways }, { text }) =>
    gateways.mailer.send({ to: gateways.supportAddress, subject: 'Reported message', text }),
};

export async function reportMessage(
  scope: CommandScope,
  { chatHouseholdId, groupId, messageId }: CommandInput<'reportMessage'>,
): Promise<void> {
  const { transaction, household, caller } = scope;
  const group = await transaction.get(paths.chatGroups(chatHouseholdId), groupId);
  permit(group !== null && group.linkId !== null && isInChat(caller, group));
  await requireActiveLink(scope, group.linkId);
  const messages = paths.messages(chatHouseholdId, groupId);
  const message = await transaction.get(messages, messageId);
  if (!message) throw new Refusal('chatGone');

  const reports = await checkHourlyLimit(scope, caller.id, limits.reportsPerHour, 'reportLimit');
  reports.count();
  const text = [
    `Reported by: ${caller.id} of household ${household.id}`,
    `Author: ${message.authorId}`,
    `Message: ${messages}/${messageId}`,
    `Sent: ${message.sentAt.toISOString()}`,
    '',
    ...message.text.split(/\r\n?|\n/).map((line) => `> ${line}`),
  ].join('\n');
  startFollowUp(scope, reportDelivery, { text });
}
