import { groupBy, sortBy } from '../../../domain/collections';
import type { Member } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { inDueOrder, type ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { t } from '../../i18n/translate';

/** One line of Today's list. */
export type Line = { id: string } & (
  | { kind: 'label'; text: string }
  | { kind: 'approvals'; member: Member; waiting: ShownOccurrence[] }
  | { kind: 'approval'; occurrence: ShownOccurrence; hasLeft: boolean }
  | { kind: 'assignee'; member: Member; occurrences: ShownOccurrence[] }
  | { kind: 'chore'; occurrence: ShownOccurrence; showsName: boolean }
);

function section(text: string, lines: Line[]): Line[] {
  return lines.length === 0 ? [] : [{ id: text, kind: 'label', text }, ...lines];
}

function byMember(
  members: Member[],
  occurrences: ShownOccurrence[],
  linesOf: (member: Member, theirs: ShownOccurrence[]) => Line[],
): Line[] {
  const groups = groupBy(occurrences, ({ assigneeId }) => assigneeId);
  return members.flatMap((member) => {
    const theirs = groups.get(member.id);
    return theirs ? linesOf(member, theirs) : [];
  });
}

function choreLines(occurrences: ShownOccurrence[], showsName: boolean): Line[] {
  return occurrences.map((occurrence) => ({
    id: `${occurrence.id} ${occurrence.dueDate}`,
    kind: 'chore',
    occurrence,
    showsName,
  }));
}

/** In the order of their ticks, so that a new one pushes no row of that child's down. */
export function approvalLines(
  members: Member[],
  waiting: ShownOccurrence[],
  justLeft: ShownOccurrence[],
): Line[] {
  const all = sortBy(
    [...waiting, ...justLeft],
    ({ completedAt }) => completedAt ?? 0,
    ({ id }) => id,
  );
  const lines = byMember(members, all, (member, theirs) => {
    const shown = theirs.slice(0, limits.approvalsAtOnce);
    return [
      {
        id: `approvals ${member.id}`,
        kind: 'approvals',
        member,
        waiting: shown.filter((one) => !justLeft.includes(one)),
      },
      ...shown.map((occurrence): Line => ({
        id: `approval ${occurrence.id}`,
        kind: 'approval',
        occurrence,
        hasLeft: justLeft.includes(occurrence),
      })),
    ];
  });
  return section(t('today.toApprove'), lines);
}

export function stillToDoLines(occurrences: ShownOccurrence[]): Line[] {
  return section(t('today.stillToDo'), choreLines(inDueOrder(occurrences), true));
}

export function dayLines(
  members: Member[],
  day: ShownOccurrence[],
  folded: ShownOccurrence[],
): Line[] {
  const unfolded = (occurrences: ShownOccurrence[]): ShownOccurrence[] =>
    occurrences.filter((one) => !folded.includes(one));
  const duties = byMember(
    members,
    day.filter(({ isOptional }) => !isOptional),
    (member, occurrences) => [
      { id: member.id, kind: 'assignee', member, occurrences },
      ...choreLines(unfolded(occurrences), false),
    ],
  );
  const extras = choreLines(unfolded(day.filter(({ isOptional }) => isOptional)), true);
  return [...duties, ...section(t('today.earnExtra'), extras)];
}
