import { isParent } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type { FollowUp } from '../core/followUps';
import { transactOnEach } from '../core/instalments';
import { activeMembers } from '../core/members';
import { transactIn } from '../core/scope';
import { matching } from '../database/documents';
import { releaseGuestClaims } from '../gifts/claimUpkeep';

/** A family keeps what it owns. Clearing the marks also cuts the other side's open listeners. */
export const unsharing: FollowUp<{ householdId: string; linkId: string }> = {
  name: 'unsharing',
  async finish(run, { householdId, linkId }) {
    const lists = paths.lists(householdId);
    const shared = await run.database.list(lists, matching({ sharedWithLinkId: linkId }));
    const ids = shared.map(({ id }) => id);
    await transactOnEach(run, householdId, lists, ids, async ({ transaction }, list) => {
      if (list.sharedWithLinkId !== linkId) return;
      transaction.update(lists, list.id, { sharedWithLinkId: null });
      await releaseGuestClaims(transaction, list);
    });

    await transactIn(run, householdId, async ({ transaction }) => {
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
    });
  },
};
