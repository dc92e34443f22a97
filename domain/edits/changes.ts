import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { idSchema, parseInput, setOf } from '../input';
import { limits } from '../limits';
import { Refusal } from '../refusal';

/** How a list of members travels, so that two parents can each add or remove someone. */
const memberChangesSchema = v.object({
  added: v.optional(setOf(idSchema, limits.members), []),
  removed: v.optional(setOf(idSchema, limits.members), []),
});
export type MemberChanges = v.InferInput<typeof memberChangesSchema>;

const memberLists = ['assigneeIds', 'memberIds'] as const;

/** Some of a draft's fields. Absent means unchanged, and null clears. */
export type Changes<Draft> = {
  [Field in keyof Draft]?: Field extends (typeof memberLists)[number]
    ? Draft[Field] | MemberChanges
    : Draft[Field];
};

type Fields = Record<string, unknown>;

function isMemberList(field: string, value: unknown): value is string[] {
  return memberLists.some((name) => name === field) && Array.isArray(value);
}

/** Order matters for turns: from Sam, Mia to Mia, Sam, it is Sam who was added again at the end. */
function memberChangesBetween(before: string[], after: string[]): MemberChanges | [] {
  // Picking nobody is a choice of its own: it makes an event the whole family's.
  if (after.length === 0) return [];
  const places = after.map((id) => before.indexOf(id));
  const firstAdded = places.findIndex((place, index) => place <= (places[index - 1] ?? -1));
  return {
    added: firstAdded === -1 ? [] : after.slice(firstAdded),
    removed: before.filter((id) => !after.includes(id)),
  };
}

/** If Jo takes Sam off an event while Alex takes Mia off, it must not become the whole family's. */
function withMemberChanges(field: string, stored: string[], changes: unknown): string[] {
  const { added, removed } = parseInput(memberChangesSchema, changes);
  const ids = [...stored.filter((id) => !removed.includes(id) && !added.includes(id)), ...added];
  if (ids.length === 0 && stored.length > 0) throw new Refusal('pickSomeone', { field });
  return ids;
}

/** The fields that differ, each with those that it has to travel `together` with. */
export function changesBetween<Draft extends Fields>(
  before: Partial<Draft>,
  after: Draft,
  together: readonly (readonly string[])[] = [],
): Changes<Draft> {
  const hasChanged = (field: string): boolean =>
    (together.find((group) => group.includes(field)) ?? [field]).some(
      (one) => !isEqual(before[one], after[one]),
    );

  const changes = Object.keys(after)
    .filter(hasChanged)
    .map((field) => {
      const [earlier, later] = [before[field], after[field]];
      const isList = isMemberList(field, earlier) && isMemberList(field, later);
      return [field, isList ? memberChangesBetween(earlier, later) : later];
    });
  return Object.fromEntries(changes);
}

export function fieldsInCommon<Draft extends Fields>(
  first: Partial<Draft>,
  second: Draft,
): Partial<Draft> {
  const same = Object.entries(first).filter(([field, value]) => isEqual(value, second[field]));
  return Object.fromEntries(same) as Partial<Draft>;
}

/** Lays changes over what is stored. The result has yet to be checked as a whole. */
export function withChanges(stored: Fields, changes: Fields): Fields {
  const changed = Object.entries(changes)
    .filter(([, change]) => change !== undefined)
    .map(([field, change]) => {
      const earlier = stored[field];
      const isRelative = isMemberList(field, earlier) && !Array.isArray(change);
      return [field, isRelative ? withMemberChanges(field, earlier, change) : change];
    });
  return { ...stored, ...Object.fromEntries(changed) };
}
