import type { ReactNode } from 'react';
import { SwitchProfileScreen } from '../screens/family/SwitchProfileScreen';
import { UnknownZoneScreen } from '../screens/households/UnknownZoneScreen';
import { HouseholdSettingsSheet } from '../screens/settings/HouseholdSettingsSheet';
import { householdRoutes } from './householdRoutes';
import { sheetOptions } from './sheetRoutes';
import { Route, Stack } from './Stack';

/** Only screens that show no day or time, as this phone cannot work out the household's. */
export function UnknownZoneStack(): ReactNode {
  return (
    <Stack>
      <Route name="UnknownZone" component={UnknownZoneScreen} />
      <Route name="HouseholdSettings" component={HouseholdSettingsSheet} options={sheetOptions} />
      <Route name="SwitchProfile" component={SwitchProfileScreen} />
      {householdRoutes}
    </Stack>
  );
}
