import * as v from 'valibot';
import { verdictSchema } from '../chores/commands';
import { oneMemberSchema } from '../family/commands';
import {
  daySchema,
  idSchema,
  requiredText,
  typedWholeNumber,
  weekdaySchema,
  wholeNumber,
} from '../input';
import { textLimits } from '../limits';
import { pictureSchema } from '../pictures';
import { allowancePeriods } from './allowance';
import { percentSchema } from './interest';
import { cleanAmount, unitSchema } from './typedAmount';

const amountFields = { unit: unitSchema, amount: v.string() };

export const manualEntrySchema = v.object({
  memberId: idSchema,
  ...amountFields,
  reason: requiredText(textLimits.reason),
  correctsId: v.nullish(idSchema, null),
});

export const dayOfMonthSchema = typedWholeNumber(1, 31);

export const walletCommands = {
  adjustWallet: v.pipe(manualEntrySchema, cleanAmount('amount', 'unit', 'notZero')),
  recordPayout: v.pipe(
    v.object({ memberId: idSchema, ...amountFields }),
    cleanAmount('amount', 'unit', 'aboveZero'),
  ),
  // The amount is the one that the parent saw, as another payout may have come since.
  markHandedOver: v.object({
    memberId: idSchema,
    amount: v.pipe(v.string(), v.regex(/^\d{1,15}\.\d\d$/)),
  }),
  saveAllowance: v.pipe(
    v.object({
      memberId: idSchema,
      ...amountFields,
      period: v.picklist(allowancePeriods),
      weekday: weekdaySchema,
      dayOfMonth: dayOfMonthSchema,
      nextPayday: v.nullish(daySchema, null),
    }),
    cleanAmount('amount', 'unit', 'aboveZero'),
  ),
  stopAllowance: oneMemberSchema,
  saveReward: v.pipe(
    v.object({
      rewardId: idSchema,
      title: requiredText(textLimits.title),
      picture: pictureSchema,
      ...amountFields,
    }),
    cleanAmount('amount', 'unit', 'aboveZero'),
  ),
  deleteReward: v.object({ rewardId: idSchema }),
  askForReward: v.object({ rewardId: idSchema }),
  askForWish: v.object({ listId: idSchema, itemId: idSchema }),
  askForGoal: v.object({ goalId: idSchema }),
  reviewRequest: v.object({ requestId: idSchema, verdict: verdictSchema }),
  cancelRequest: v.object({ requestId: idSchema }),
  dismissRequest: v.object({ requestId: idSchema }),
  saveGoal: v.pipe(
    v.object({
      goalId: idSchema,
      memberId: idSchema,
      title: requiredText(textLimits.listItem),
      picture: pictureSchema,
      ...amountFields,
      sharePercent: v.optional(wholeNumber(0, 100), 0),
    }),
    cleanAmount('amount', 'unit', 'aboveZero'),
  ),
  saveForWish: v.object({ listId: idSchema, itemId: idSchema }),
  deleteGoal: v.object({ goalId: idSchema }),
  // The amount is read in the goal's unit. One below zero is taken out.
  putAside: v.object({ goalId: idSchema, amount: v.string() }),
  setInterest: v.object({ memberId: idSchema, percent: percentSchema }),
};

export interface WalletResults {
  askForReward: { requestId: string };
  askForWish: { requestId: string };
  askForGoal: { requestId: string };
}
