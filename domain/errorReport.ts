import * as v from 'valibot';
import { commandNames } from './commands';
import { platforms } from './reminders/notification';

export const errorKinds = ['crash', 'commandSetAside', 'purchaseUndelivered'] as const;

export const FRAMES_REPORTED = 20;

/** A name from the code, such as `TypeError` or `functions/internal`. */
export const codeNameSchema = v.pipe(v.string(), v.regex(/^[\w/.-]{1,60}$/));

/** It has no room for an error's message, which could quote a family's text. */
export const errorReportSchema = v.object({
  kind: v.picklist(errorKinds),
  platform: v.picklist(platforms),
  appVersion: codeNameSchema,
  errorName: codeNameSchema,
  command: v.nullable(v.picklist(commandNames)),
  /** Such as `ChoreRow:1:5230`: a function, with its line and column in the bundle. */
  frames: v.pipe(
    v.array(v.pipe(v.string(), v.regex(/^[\w$.]{1,80}:\d{1,9}:\d{1,9}$/))),
    v.maxLength(FRAMES_REPORTED),
  ),
});
export type ErrorReport = v.InferOutput<typeof errorReportSchema>;
