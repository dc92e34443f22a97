import * as v from 'valibot';
import { chatCommands } from './chats/commands';
import { choreCommands, type ChoreResults } from './chores/commands';
import { dinnerCommands } from './dinners/commands';
import type { Changes } from './edits/changes';
import type { EditName } from './edits/editRules';
import { eventCommands } from './events/commands';
import { familyCommands, type FamilyResults } from './family/commands';
import { idSchema, parseInput } from './input';
import { linkCommands, type LinkResults } from './links/commands';
import { listCommands } from './lists/commands';
import { premiumCommands, type PremiumResults } from './premium/commands';
import { reminderCommands, type ReminderResults } from './reminders/commands';
import { walletCommands, type WalletResults } from './wallet/commands';

/** Every change that a member can ask for. Forms and the server check input by the same schema. */
export const commandSchemas = {
  ...familyCommands,
  ...choreCommands,
  ...eventCommands,
  ...dinnerCommands,
  ...walletCommands,
  ...listCommands,
  ...chatCommands,
  ...linkCommands,
  ...reminderCommands,
  ...premiumCommands,
};

type Schemas = typeof commandSchemas;
type Results = FamilyResults &
  ChoreResults &
  WalletResults &
  LinkResults &
  ReminderResults &
  PremiumResults;

export type CommandName = keyof Schemas;

/** The whole input, as it is typed. */
export type TypedInput<Name extends CommandName> = v.InferInput<Schemas[Name]>;
/** Input as it is sent. `mustExist` keeps an edit from bringing back what was deleted meanwhile. */
export type CommandDraft<Name extends CommandName> =
  | TypedInput<Name>
  | (Name extends EditName ? Changes<TypedInput<Name>> & { mustExist?: boolean } : never);

/** Input once its schema has cleaned it. */
export type CommandInput<Name extends CommandName> = v.InferOutput<Schemas[Name]>;

export type CommandResult<Name extends CommandName> = Name extends keyof Results
  ? Results[Name]
  : void;

export const commandNames = Object.keys(commandSchemas) as CommandName[];

export const envelopeSchema = v.object({
  name: v.picklist(commandNames),
  /** Chosen by the phone. A command that arrives again under the same id is not run again. */
  clientId: v.pipe(v.string(), v.regex(/^[\w.:-]{1,128}$/)),
  householdId: idSchema,
  input: v.optional(v.unknown()),
  /** Set when the input is no longer what was first sent under this `clientId`. */
  isEdited: v.optional(v.boolean(), false),
});

export interface Envelope<Name extends CommandName> extends v.InferInput<typeof envelopeSchema> {
  name: Name;
  input: CommandDraft<Name>;
}

const schemas: { [Name in CommandName]: v.GenericSchema<unknown, CommandInput<Name>> } =
  commandSchemas;

export function schemaOf<Name extends CommandName>(
  name: Name,
): v.GenericSchema<unknown, CommandInput<Name>> {
  return schemas[name];
}

export function parseCommand<Name extends CommandName>(
  name: Name,
  typed: unknown,
): CommandInput<Name> {
  return parseInput(schemaOf(name), typed);
}
