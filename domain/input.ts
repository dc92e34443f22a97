import * as v from 'valibot';
import { limits } from './limits';
import { Refusal, type InputReason } from './refusal';
import { isDay } from './time/days';
import { isTimeZone } from './time/zones';
import { plainlyTyped, repaired, withoutThousandsMarks } from './typedText';

/** Every message in our schemas is a reason key. This has the compiler check its spelling. */
export function because(reason: InputReason): InputReason {
  return reason;
}

type Checked<Output> = { output: Output } | { refusals: [Refusal, ...Refusal[]] };

function refusalOf(issue: v.BaseIssue<unknown>): Refusal {
  const field = issue.path?.[0]?.key;
  return new Refusal(issue.message as InputReason, {
    ...(typeof field === 'string' && { field }),
    ...(typeof issue.requirement === 'number' && { limit: issue.requirement }),
  });
}

/** The clean input, or everything that is wrong with it. */
export function checkInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Checked<Output> {
  const result = v.safeParse(schema, input, {
    message: because('invalidInput'),
    abortPipeEarly: true,
  });
  if (result.success) return { output: result.output };
  const [first, ...others] = result.issues;
  return { refusals: [refusalOf(first), ...others.map(refusalOf)] };
}

export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const checked = checkInput(schema, input);
  if ('refusals' in checked) throw checked.refusals[0];
  return checked.output;
}

export function trimmedText(limit: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(repaired),
    v.trim(),
    // Code points, so that an emoji counts once.
    v.maxCodePoints(limit, because('tooLong')),
  );
}

export function requiredText(limit: number): v.GenericSchema<string> {
  return v.pipe(trimmedText(limit), v.nonEmpty(because('required')));
}

type OptionalText = v.NullishSchema<v.GenericSchema<string, string | null>, ''>;

/** Absent or blank text becomes null. */
export function optionalText(limit: number): OptionalText {
  return v.nullish(
    v.pipe(
      trimmedText(limit),
      v.transform((text) => text || null),
    ),
    '',
  );
}

/** Takes a number, or one as it was typed into a field. */
export function typedWholeNumber(
  least: number,
  most: number,
): v.GenericSchema<number | string, number> {
  return v.pipe(
    v.union([v.number(), v.string()]),
    v.transform((typed) =>
      typeof typed === 'number' ? String(typed) : withoutThousandsMarks(plainlyTyped(typed)),
    ),
    v.digits(because('notWholeNumber')),
    v.transform(Number),
    wholeNumber(least, most),
  );
}

export function wholeNumber(least: number, most: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.integer(because('notWholeNumber')),
    v.minValue(least, because('tooSmall')),
    v.maxValue(most, because('tooLarge')),
  );
}

/** A list that keeps its order and drops repeats. */
export function setOf<Typed, Item>(
  item: v.GenericSchema<Typed, Item>,
  most: number,
): v.GenericSchema<Typed[], Item[]> {
  return v.pipe(
    // The length comes first, so that a huge list is refused without being read.
    v.custom<Typed[]>(Array.isArray),
    v.maxLength(most, because('tooMany')),
    v.array(item),
    v.transform((items) => [...new Set(items)]),
  );
}

/** Safe as one segment of a Firestore path. Underscores are kept for joining ids. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));

export const someMembersSchema = v.pipe(
  setOf(idSchema, limits.members),
  v.nonEmpty(because('pickSomeone')),
);

export const daySchema = v.pipe(v.string(), v.trim(), v.check(isDay, because('dateInvalid')));

export const timeSchema = v.pipe(v.string(), v.trim(), v.isoTime(because('timeInvalid')));

export const weekdaySchema = v.pipe(v.number(), v.values([0, 1, 2, 3, 4, 5, 6]));

export const timeZoneSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(isTimeZone, because('timeZoneUnknown')),
);

export const noInput = v.nullish(v.object({}), {});
