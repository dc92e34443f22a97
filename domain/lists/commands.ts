import * as v from 'valibot';
import { idSchema, requiredText, setOf } from '../input';
import { limits, textLimits } from '../limits';
import { priceSchema } from '../wallet/typedAmount';
import { aisles } from './aisle';
import { listTypes } from './list';
import { isPosition } from './position';
import { webLinkSchema } from './webLink';

export const itemTextSchema = requiredText(textLimits.listItem);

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
  aisle: v.nullish(v.picklist(aisles)),
  url: v.nullish(webLinkSchema),
  target: v.nullish(priceSchema),
  /** The household's, as the phone knew it when the price was set. */
  priceVersion: v.optional(v.number()),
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
  addListItem: v.object({
    ...itemFields,
    text: itemTextSchema,
    /** The deleted item that an Undo brings back. */
    restoresId: v.optional(idSchema),
  }),
  editListItem: v.object({ ...itemFields, text: v.optional(itemTextSchema) }),
  deleteListItems: v.object({
    ...listFields,
    itemIds: setOf(idSchema, limits.listItems),
    /** Spares those that someone has unticked meanwhile. */
    onlyTicked: v.optional(v.boolean()),
  }),
  claimWish: v.object({ ...listFields, itemId: idSchema }),
  releaseWish: v.object({ ...listFields, itemId: idSchema }),
};
