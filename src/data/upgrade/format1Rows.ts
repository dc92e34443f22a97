import * as v from 'valibot';
import { keyOfOccurrence } from '../../../domain/chores/occurrence';
import { parseCommand } from '../../../domain/commands';
import { idSchema } from '../../../domain/input';
import { itemTextSchema } from '../../../domain/lists/commands';
import {
  upgradedChore,
  upgradedOccurrence,
  type Format1Chore,
  type Format1Occurrence,
} from '../../../domain/upgrade/format1';
import { appearances } from '../../theme/appearances';
import { forParents, noHousehold } from '../live/access';
import { notWithdrawn } from '../resources/chores';
import { sealCacheRow } from '../storage/cache';
import type { PhoneState } from '../storage/phoneState';
import { joinLines, seal } from '../storage/seal';
import { decode, encode } from '../storage/storage';

// Format 1 had no checksums, so damage is found by checking the shape.

function parsed<Value>(schema: v.GenericSchema<unknown, Value>, text: string): Value | undefined {
  try {
    return v.parse(schema, decode(text));
  } catch {
    return undefined;
  }
}

const textOrNull = v.nullable(v.string());

const phoneStateSchema = v.object({
  endpointId: v.string(),
  appearance: v.picklist(appearances),
  account: v.nullable(
    v.object({
      uid: v.string(),
      email: textOrNull,
      isEmailConfirmed: v.boolean(),
      signedInAt: v.optional(v.number(), 0),
      deviceId: v.optional(textOrNull, null),
      handedOverBy: textOrNull,
      boardOf: v.optional(v.null(), null),
    }),
  ),
  householdId: textOrNull,
  inviteCode: textOrNull,
  pushOffer: v.picklist(['open', 'accepted', 'declined']),
});

export function upgradedPhoneState(row: string): PhoneState | undefined {
  return parsed(phoneStateSchema, row);
}

const commandSchema = v.object({
  name: v.picklist(['tickChore', 'takeBackTick', 'addListItem', 'editListItem', 'deleteListItems']),
  input: v.looseObject({
    text: v.optional(itemTextSchema),
    occurrenceId: v.optional(v.string()),
    itemId: v.optional(v.string()),
    itemIds: v.optional(v.array(v.string())),
  }),
  clientId: v.string(),
  householdId: idSchema,
  queuedAt: v.date(),
  isAnswered: v.boolean(),
});

/** A line without a seal, so that the outbox tells its member that something was lost. */
const DAMAGED = 'damaged';

function upgradedCommand(stored: unknown, subjects: Map<string, string>): string {
  try {
    const command = v.parse(commandSchema, stored);
    // Any price in it is older than the first change of currency that cleared prices.
    const pricing = command.input.target ? { priceVersion: 0 } : {};
    const input = parseCommand(command.name, { ...command.input, ...pricing });
    const { text, occurrenceId, itemId, itemIds } = command.input;
    const subject = text ?? subjects.get(occurrenceId ?? itemId ?? itemIds?.[0] ?? '') ?? '';
    const slot = occurrenceId === undefined ? null : keyOfOccurrence(occurrenceId);
    const asTick = slot && {
      input: { ...input, doneBy: slot.plannedFor },
      shownOn: slot.plannedDay,
    };
    return seal(encode({ ...command, input, subject, faults: 0, ...asTick }));
  } catch {
    return DAMAGED;
  }
}

/** `subjects` has the titles of chores and the texts of items, by id. */
export function upgradedOutbox(row: string, subjects: Map<string, string>): string {
  const commands = parsed(v.array(v.unknown()), row);
  return joinLines(commands?.map((command) => upgradedCommand(command, subjects)) ?? [DAMAGED]);
}

function jsonIn(cacheRow: string): string {
  return cacheRow.slice(cacheRow.indexOf(' ') + 1);
}

const namedDocumentsSchema = v.array(
  v.object({ id: v.string(), title: v.optional(v.string()), text: v.optional(v.string(), '') }),
);

export function subjectsIn(cacheRow: string): [id: string, subject: string][] {
  return (parsed(namedDocumentsSchema, jsonIn(cacheRow)) ?? []).map(({ id, title, text }) => [
    id,
    title ?? text,
  ]);
}

const querySchema = v.object({
  path: v.string(),
  where: v.array(v.tuple([v.string(), v.string(), v.unknown()])),
});

/** A day's query now leaves out what was withdrawn. */
function upgradedKey(key: string): string {
  const query = parsed(querySchema, key);
  const isOfADay = query?.where.some(([field, test]) => field === 'dueDate' && test === '==');
  return query && isOfADay
    ? JSON.stringify({ ...query, where: [notWithdrawn, ...query.where] })
    : key;
}

function upgradedData(key: string, data: unknown): unknown {
  if (Array.isArray(data)) return data.map((document) => upgradedData(key, document));
  if (data && key.includes('/occurrences')) return upgradedOccurrence(data as Format1Occurrence);
  if (data && key.includes('/chores')) return upgradedChore(data as Format1Chore);
  return data;
}

/** Null if the row is damaged. */
export function upgradedCacheRow(key: string, row: string): { key: string; row: string } | null {
  const data = parsed(
    v.pipe(
      v.unknown(),
      v.transform((old) => upgradedData(key, old)),
    ),
    jsonIn(row),
  );
  if (data === undefined) return null;

  // The row does not say whom it is for. The narrowest audience erases it soonest.
  const householdId = /(?:households\/|charts |household[AB]Id","==",")([\w-]+)/.exec(key)?.[1];
  const access = householdId ? forParents(householdId) : noHousehold;
  return {
    key: upgradedKey(key),
    row: sealCacheRow({ order: parseInt(row, 10) || 0, access, text: encode(data) }),
  };
}
