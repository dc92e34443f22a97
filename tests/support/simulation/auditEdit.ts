import isEqual from 'fast-deep-equal';
import { union } from '../../../domain/collections';
import type { ChoreForm } from './choreForms';

interface Edit {
  /** What the editor showed when it opened, and what the parent changed in it. */
  opened: ChoreForm;
  change: Partial<ChoreForm>;
  /** What was stored just before the save, and just after. */
  before: ChoreForm;
  after: ChoreForm;
}

/** Whether a save changed what the parent changed, and nothing else. */
export function isSavedAsMeant({ opened, change, before, after }: Edit) {
  const picked = change.assigneeIds ?? opened.assigneeIds;
  const added = picked.filter((id) => !opened.assigneeIds.includes(id));
  const removed = opened.assigneeIds.filter((id) => !picked.includes(id));
  const untouched = before.assigneeIds.filter((id) => ![...added, ...removed].includes(id));
  const meant: Record<string, unknown> = {
    ...before,
    ...change,
    assigneeIds: union(untouched, added),
  };
  return Object.entries(after).every(([field, value]) => isEqual(value, meant[field]));
}
