import { inHousehold } from '../../../domain/paths';
import { after, DAY } from '../../../domain/time/durations';
import type { TransactionScope } from './scope';

const RECEIPT_LIFETIME = 90 * DAY;

/** Proof that something was done, written in the transaction that did it. */
export interface Receipt {
  id: string;
  callerId: string;
  result: unknown;
  deleteAt: Date;
}

export const receiptsPath = inHousehold<Receipt>('receipts');

export function writeReceipt(
  { transaction, now }: TransactionScope,
  householdId: string,
  receipt: Omit<Receipt, 'deleteAt'>,
): void {
  transaction.set(receiptsPath(householdId), {
    ...receipt,
    deleteAt: after(now, RECEIPT_LIFETIME),
  });
}
