import * as v from 'valibot';
import { codeSchema, pinSchema, signInCodeSchema } from '../family/codes';
import { displayNameSchema, householdSettingsSchema } from '../family/commands';
import { because, idSchema, noInput, setOf, someMembersSchema } from '../input';
import { limits } from '../limits';
import { withoutInvisibles } from '../typedText';
import { localeSchema, unknownLocale } from '../words/locale';

export const emailSchema = v.pipe(
  v.string(),
  v.transform(withoutInvisibles),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty(because('required')),
  v.maxLength(254, because('tooLong')),
  v.rfcEmail(because('emailInvalid')),
  // The standard allows `jo@gmail`, which is always a slip of the thumb.
  v.regex(/@.+\./, because('emailInvalid')),
);

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(8, because('passwordTooShort')),
  v.maxLength(200, because('tooLong')),
);

/** The app's installation. */
const endpointId = v.nullish(idSchema, null);

/** What the app is showing. */
const locale = v.nullish(localeSchema, unknownLocale);

/** Callables for someone who is not, or not only, acting as a member of one household. */
export const accountCalls = {
  requestSignInCode: v.object({ email: emailSchema, locale }),
  confirmSignInCode: v.object({
    email: emailSchema,
    code: signInCodeSchema,
    newPassword: v.nullish(newPasswordSchema),
    /** Has the server ask for a password where it would otherwise drop an unconfirmed one. */
    canAskForPassword: v.optional(v.boolean(), false),
    /** The answer to `noAccount`. */
    wantsNewAccount: v.optional(v.boolean(), false),
  }),
  createHousehold: v.object({
    ...householdSettingsSchema.entries,
    // The App Store takes nothing but a UUID as the account that a purchase is for.
    householdId: v.pipe(v.string(), v.uuid(), v.toLowerCase()),
    displayName: displayNameSchema,
    locale,
  }),
  joinHousehold: v.object({ code: codeSchema, displayName: displayNameSchema, locale }),
  switchProfile: v.object({
    householdId: idSchema,
    memberId: idSchema,
    pin: pinSchema,
    endpointId,
  }),
  pairPhone: v.object({ code: codeSchema, pin: pinSchema, endpointId }),
  openBoard: v.object({ householdId: idSchema, memberIds: someMembersSchema, endpointId }),
  pairBoard: v.object({ code: codeSchema, endpointId }),
  signOutElsewhere: noInput,
  forgetPhone: v.object({ endpointId: idSchema }),
  deleteAccount: v.object({ householdIdsToDelete: setOf(idSchema, limits.householdsPerAccount) }),
};

export interface AccountCallResults {
  requestSignInCode: void;
  confirmSignInCode: { token: string };
  createHousehold: void;
  joinHousehold: { householdId: string };
  switchProfile: { token: string };
  pairPhone: { token: string };
  openBoard: { token: string };
  pairBoard: { token: string };
  signOutElsewhere: { token: string };
  forgetPhone: void;
  deleteAccount: void;
}

export type AccountCallName = keyof typeof accountCalls;
export type AccountCallDraft<Name extends AccountCallName> = v.InferInput<
  (typeof accountCalls)[Name]
>;
