import * as v from 'valibot';
import {
  idSchema,
  noInput,
  requiredText,
  someMembersSchema,
  timeZoneSchema,
  weekdaySchema,
} from '../input';
import { textLimits } from '../limits';
import { pictureSchema } from '../pictures';
import { currencySchema } from '../wallet/currencies';
import { languageSchema, localeSchema } from '../words/locale';
import { pinSchema } from './codes';
import { rewardModes } from './household';
import { avatarColors, permissionNames } from './member';

export const displayNameSchema = requiredText(textLimits.displayName);

export const householdSettingsSchema = v.object({
  name: requiredText(textLimits.name),
  currency: currencySchema,
  rewardMode: v.picklist(rewardModes),
  weekStart: weekdaySchema,
  timeZone: timeZoneSchema,
});

export type HouseholdSettings = v.InferOutput<typeof householdSettingsSchema>;

export const oneMemberSchema = v.object({ memberId: idSchema });

export const grantableRoles = ['parent', 'child'] as const;
export type GrantableRole = (typeof grantableRoles)[number];

export const familyCommands = {
  addChild: v.object({ displayName: displayNameSchema, pin: pinSchema }),
  setPin: v.object({ memberId: idSchema, pin: pinSchema }),
  createInvite: v.object({ role: v.picklist(grantableRoles) }),
  createPairingCode: oneMemberSchema,
  createBoardCode: v.object({ memberIds: someMembersSchema }),
  signOutDevice: v.object({ deviceId: idSchema }),
  signOutPhones: oneMemberSchema,
  updateProfile: v.object({
    memberId: idSchema,
    displayName: displayNameSchema,
    avatarColor: v.picklist(avatarColors),
    face: pictureSchema,
    showsPictures: v.optional(v.boolean(), false),
  }),
  setLanguage: v.object({ ...v.partial(localeSchema).entries, language: languageSchema }),
  setRole: v.object({ memberId: idSchema, role: v.picklist(grantableRoles) }),
  setPermission: v.object({
    memberId: idSchema,
    permission: v.picklist(permissionNames),
    granted: v.boolean(),
  }),
  previewDeparture: oneMemberSchema,
  transferOwnership: oneMemberSchema,
  removeMember: v.object({ memberId: idSchema, eraseHistory: v.optional(v.boolean(), false) }),
  leaveHousehold: noInput,
  updateHousehold: v.object({
    ...householdSettingsSchema.entries,
    /** With a new currency, prices and allowances stay as they are: ¥500 becomes £500. */
    keepNumbers: v.optional(v.boolean(), false),
  }),
};

export interface FamilyResults {
  addChild: { memberId: string };
  createInvite: { code: string };
  createPairingCode: { code: string };
  createBoardCode: { code: string };
  previewDeparture: {
    childIdsWithPhones: string[];
    idsOnBoards: string[];
    linkedFamilyNames: string[];
    childIdsWithFeeds: string[];
    invitedIds: string[];
  };
}
