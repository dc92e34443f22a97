import * as v from 'valibot';
import { idSchema, requiredText, setOf } from '../input';
import { limits, textLimits } from '../limits';
import { cleanAmount, unitSchema } from '../wallet/typedAmount';
import { listTypes } from './list';
import { isPosition } from './position';

export const itemTextSchema = requiredText(textLimits.listItem);

const targetSchema = v.pipe(
  v.object({ amount: v.string(), unit: unitSchema }),
  cleanAmount('amount', 'unit', 'aboveZero'),
);

const listFields = {
  listId: idSchema,
  /** For a linked family's list. */
  listHouseholdId: v.nullish(idSchema),
};

const itemFields = {
  ...listFields,
  itemId: idSchema,
  done: v.optional(v.boolean()),
  position: v.optional(v.pipe(v.string(), v.check(isPosition))),
  target: v.nullish(targetSchema),
};

export const listCommands = {
  saveList: v.object({
    listId: idSchema,
    type: v.picklist(listTypes),
    name: requiredText(textLimits.name),
    ownerMemberId: v.nullish(idSchema, null),
    sharedWithLinkId: v.nullish(idSchema, null),
  }),
  deleteList: v.object({ listId: idSchema }),
  addListItem: v.object({ ...itemFields, text: itemTextSchema }),
  editListItem: v.object({ ...itemFields, text: v.optional(itemTextSchema) }),
  deleteListItems: v.object({ ...listFields, itemIds: setOf(idSchema, limits.listItems) }),
};
