import * as v from 'valibot';
import {
  because,
  daySchema,
  idSchema,
  timeSchema,
  weekdaySchema,
  typedWholeNumber,
} from '../input';
import { limits } from '../limits';
import { cleanAmount, unitSchema } from '../wallet/typedAmount';

export const premiumCommands = {
  startChallenge: v.pipe(
    v.object({
      memberId: idSchema,
      targetCount: typedWholeNumber(1, limits.challengeTarget),
      lastDay: daySchema,
      bonusAmount: v.string(),
      unit: unitSchema,
    }),
    cleanAmount('bonusAmount', 'unit', 'aboveZero'),
  ),
  cancelChallenge: v.object({ challengeId: idSchema }),
  savePreferences: v.pipe(
    v.object({
      approvalByDefault: v.boolean(),
      quietStart: v.nullable(timeSchema),
      quietEnd: v.nullable(timeSchema),
      autoPayoutDay: v.nullable(weekdaySchema),
    }),
    v.forward(
      v.check(
        ({ quietStart, quietEnd }) =>
          quietStart === null ? quietEnd === null : quietEnd !== null && quietEnd !== quietStart,
        because('quietHoursEmpty'),
      ),
      ['quietEnd'],
    ),
  ),
};

export interface PremiumResults {
  startChallenge: { challengeId: string };
}
