import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from './createFunctions';
import { createRealGateways } from './gateways/createRealGateways';
import { vendors } from './gateways/vendors';
import { lazyServer } from './lazyServer';
import { secrets } from './settings';

setGlobalOptions({
  region: 'us-central1',
  memory: '512MiB',
  // Without a limit, this many functions ask for more processors than a new project may have.
  maxInstances: 10,
  secrets: Object.values(secrets),
});

export const {
  requestSignInCode,
  confirmSignInCode,
  pairPhone,
  pairBoard,
  openBoard,
  reportError,
  command,
  createHousehold,
  joinHousehold,
  switchProfile,
  signOutElsewhere,
  forgetPhone,
  deleteAccount,
  verifyPurchase,
  getCharts,
  exportHistory,
  calendarFeed,
  announceMessage,
  claimDeviceToken,
  runFollowUp,
  sendReminders,
  finishFollowUps,
  upgradeData,
  recheckPurchases,
  markMissed,
  extendSeries,
  advanceEvents,
  payAllowances,
  payInterest,
  payOutAutomatically,
  expireChallenges,
} = createFunctions(lazyServer(() => createRealGateways(vendors)));
