import { paths } from '../../../domain/paths';
import { after, SECOND } from '../../../domain/time/durations';
import { pushFollowUp, type News } from '../push/delivery';
import { composeAnnouncement, fact } from '../push/notify';
import { submissionNotice, type Submission } from './notices';

/** So soon after a tick, the count is check enough, which spares the commonest push a read. */
const FRESH_FOR = 5 * SECOND;

/** Tells the parents who may approve that a child's work waits for them. */
export const submissionPush = pushFollowUp(
  'submissionPush',
  async (run, news: News & Submission & { tickedBy: string; tickedAt: Date }) => {
    const { householdId, id, assigneeId, tickedBy, tickedAt } = news;
    const path = paths.occurrences(householdId);
    const waiting = { assigneeId, status: 'submitted' } as const;
    const { count } = (await run.database.where(path, waiting).count().get()).data();
    if (count === 0) return [];
    return composeAnnouncement(run, {
      householdId,
      kind: 'submissions',
      to: { who: 'parents', permission: 'approve', exceptId: tickedBy },
      notice: submissionNotice(news, count),
      onlyWhile: run.now > after(tickedAt, FRESH_FOR) ? fact(path, id, waiting) : null,
    });
  },
);
