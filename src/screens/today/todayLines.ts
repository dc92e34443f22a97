import { groupBy } from '../../../domain/collections';
import type { Member } from '../../../domain/family/member';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { t } from '../../i18n/translate';

/** One line of Today's list. */
export type Line = { id: string } & (
  | { kind: 'label'; text: string }
  | { kind: 'approval' | 'chore'; occurrence: ShownOccurrence }
  | { kind: 'assignee'; member: Member; occurrences: ShownOccurrence[] }
);

export function approvalLines(waiting: ShownOccurrence[]): Line[] {
  if (waiting.length === 0) return [];
  return [
    { id: 'approvals', kind: 'label', text: t('today.toApprove') },
    ...waiting.map((occurrence): Line => ({
      id: `approval ${occurrence.id}`,
      kind: 'approval',
      occurrence,
    })),
  ];
}

export function dayLines(members: Member[], day: ShownOccurrence[]): Line[] {
  const byAssignee = groupBy(day, ({ assigneeId }) => assigneeId);
  return members.flatMap((member): Line[] => {
    const occurrences = byAssignee.get(member.id);
    if (!occurrences) return [];
    return [
      { id: member.id, kind: 'assignee', member, occurrences },
      ...occurrences.map((occurrence): Line => ({ id: occurrence.id, kind: 'chore', occurrence })),
    ];
  });
}
