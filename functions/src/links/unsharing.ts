import { isParent } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type { FollowUp } from '../core/followUps';
import { activeMembers } from '../core/members';
import { transactIn } from '../core/scope';
import { matching } from '../database/documents';
import { releaseGuestClaims } from '../gifts/claimUpkeep';

/** A family keeps what it owns. Clearing the marks also cuts the other side's open listeners. */
export const unsharing: FollowUp<{ householdId: string; linkId: string }> = {
  name: 'unsharing',
  finish: (run, { householdId, linkId }) =>
    transactIn(run, householdId, async ({ transaction }) => {
      const lists = paths.lists(householdId);
      for (const list of await transaction.list(lists, matching({ sharedWithLinkId: linkId }))) {
        transaction.update(lists, list.id, { sharedWithLinkId: null });
        await releaseGuestClaims(transaction, list);
      }

      const groups = paths.chatGroups(householdId);
      const ownIds = (await activeMembers(transaction, householdId))
        .filter(isParent)
        .map(({ id }) => id);
      for (const { id, memberIds } of await transaction.list(groups, matching({ linkId }))) {
        transaction.update(groups, id, {
          linkId: null,
          memberIds: memberIds.filter((memberId) => ownIds.includes(memberId)),
        });
      }
    }),
};
