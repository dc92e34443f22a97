import * as v from 'valibot';
import { idSchema } from './input';

export const chartsRequestSchema = v.object({ householdId: idSchema });

export const exportKinds = ['ledger', 'chores'] as const;
export type ExportKind = (typeof exportKinds)[number];

export const exportRequestSchema = v.object({
  householdId: idSchema,
  kind: v.picklist(exportKinds),
  /** The last row of the page before. */
  cursor: v.nullish(
    v.object({
      time: v.pipe(v.string(), v.isoTimestamp()),
      id: v.pipe(v.string(), v.regex(/^[\w-]{1,200}$/)),
    }),
    null,
  ),
});

export type ExportRequest = v.InferOutput<typeof exportRequestSchema>;

export interface ExportPage {
  csv: string;
  /** Null on the last page. */
  cursor: ExportRequest['cursor'];
}
