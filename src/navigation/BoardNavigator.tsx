import type { ReactNode } from 'react';
import { isTimeZone } from '../../domain/time/zones';
import { ToastHost, ToastRoom } from '../components/ToastHost';
import { HomeProvider } from '../context/HomeContext';
import { useBoardHome } from '../hooks/board/useBoardHome';
import { BoardScreen } from '../screens/board/BoardScreen';
import { BoardShoppingSheet } from '../screens/board/BoardShoppingSheet';
import { LeaveBoardSheet } from '../screens/board/LeaveBoardSheet';
import { Opening } from '../screens/households/Opening';
import { UnknownZone } from '../screens/households/UnknownZone';
import { sheetOptions } from './sheetRoutes';
import { Route, Stack } from './Stack';

export function BoardNavigator({
  householdId,
  deviceId,
}: {
  householdId: string;
  deviceId: string;
}): ReactNode {
  const home = useBoardHome(householdId, deviceId);
  const { data } = home;
  if (!data) return <Opening live={home} />;
  if (!isTimeZone(data.household.timeZone)) {
    return (
      <Stack>
        <Route name="UnknownZone">{() => <UnknownZone household={data.household} />}</Route>
      </Stack>
    );
  }
  return (
    <HomeProvider {...data}>
      <Stack>
        <Route name="Board">
          {() => (
            <ToastHost>
              <ToastRoom />
              <BoardScreen people={data.everyone} isOffline={home.status === 'offline'} />
            </ToastHost>
          )}
        </Route>
        <Route name="BoardShopping" component={BoardShoppingSheet} options={sheetOptions} />
        <Route name="LeaveBoard" component={LeaveBoardSheet} options={sheetOptions} />
      </Stack>
    </HomeProvider>
  );
}
