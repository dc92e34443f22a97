import { DeleteAccountScreen } from '../screens/accounts/DeleteAccountScreen';
import { CreateHouseholdScreen } from '../screens/households/CreateHouseholdScreen';
import { HouseholdsScreen } from '../screens/households/HouseholdsScreen';
import { JoinHouseholdScreen } from '../screens/households/JoinHouseholdScreen';
import { Route } from './Stack';

/** The screens that an account can reach with or without a household. */
export const householdRoutes = (
  <>
    <Route name="Households" component={HouseholdsScreen} />
    <Route name="CreateHousehold" component={CreateHouseholdScreen} />
    <Route
      name="JoinHousehold"
      component={JoinHouseholdScreen}
      getId={({ params }) => params?.code}
    />
    <Route name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
