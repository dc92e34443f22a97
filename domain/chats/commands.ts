import * as v from 'valibot';
import { idSchema, requiredText, setOf } from '../input';
import { limits, textLimits } from '../limits';

export const messageTextSchema = requiredText(textLimits.message);

export const chatCommands = {
  saveChatGroup: v.object({
    groupId: idSchema,
    name: requiredText(textLimits.name),
    /** This household's side. A shared chat also holds the other family's parents. */
    memberIds: setOf(idSchema, limits.members),
    /** Counts only when the group is created. */
    linkId: v.nullish(idSchema, null),
    /** Lets in parents who have joined the other family since. They then read its history too. */
    addsNewLinkedParents: v.optional(v.boolean()),
  }),
  deleteChatGroup: v.object({ groupId: idSchema }),
  leaveSharedChat: v.object({ chatHouseholdId: idSchema, groupId: idSchema }),
  reportMessage: v.object({ chatHouseholdId: idSchema, groupId: idSchema, messageId: idSchema }),
};
