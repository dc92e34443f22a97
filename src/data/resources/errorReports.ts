import * as v from 'valibot';
import { codeNameSchema, FRAMES_REPORTED, type ErrorReport } from '../../../domain/errorReport';
import { limits } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusal';
import { HOUR } from '../../../domain/time/durations';
import type { ReportError } from '../../services/errors';
import { platform } from '../../services/platform';
import type { Backend } from '../server/backend';
import { call } from '../server/calls';

function errorNameOf(error: unknown): string {
  if (error instanceof Refusal) return error.details.reason;
  if (!(error instanceof Error)) return typeof error;
  const name = 'code' in error ? error.code : error.name;
  return v.is(codeNameSchema, name) ? name : 'Error';
}

function framesOf(error: unknown): string[] {
  // The stack starts with the message, in which a family's text could look like a frame.
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  return [...stack.matchAll(/^\s*at ([\w$.]{1,80}) .*:(\d+):(\d+)\)$/gm)]
    .slice(0, FRAMES_REPORTED)
    .map(([, name, line, column]) => `${name}:${line}:${column}`);
}

/** Writes to our own server's log. A report that finds no connection is dropped. */
export function createErrorReporter(backend: Backend, appVersion: string): ReportError {
  let sentAt: number[] = [];

  return async ({ kind, error, command = null }) => {
    sentAt = sentAt.filter((time) => time > Date.now() - HOUR);
    if (sentAt.length >= limits.errorReportsPerHour) return;
    sentAt.push(Date.now());

    const report: ErrorReport = {
      kind,
      platform,
      appVersion,
      command,
      errorName: errorNameOf(error),
      frames: framesOf(error),
    };
    await call(backend, 'reportError', report).catch(() => undefined);
  };
}
