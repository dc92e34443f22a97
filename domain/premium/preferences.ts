import type { Household } from '../family/household';

export type AdvancedPreferences = Pick<
  Household,
  'approvalByDefault' | 'quietStart' | 'quietEnd' | 'autoPayoutDay'
>;

/** What a free household has. */
export const standardPreferences: AdvancedPreferences = {
  approvalByDefault: true,
  quietStart: null,
  quietEnd: null,
  autoPayoutDay: null,
};

/** Without premium a preference can stay as it is or go back to standard, and nothing else. */
export function needsPremium(current: AdvancedPreferences, wanted: AdvancedPreferences): boolean {
  const names = Object.keys(standardPreferences) as (keyof AdvancedPreferences)[];
  return names.some(
    (name) => wanted[name] !== current[name] && wanted[name] !== standardPreferences[name],
  );
}
