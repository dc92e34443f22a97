import * as v from 'valibot';
import { daySchema, requiredText, trimmedText } from '../input';
import { textLimits } from '../limits';

export const dinnerCommands = {
  saveDinner: v.object({
    day: daySchema,
    title: requiredText(textLimits.title),
    /** Left out, the dish keeps those that it has. */
    ingredients: v.nullish(trimmedText(textLimits.ingredients)),
  }),
  deleteDinner: v.object({ day: daySchema }),
};
