import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import {
  onCall,
  onRequest,
  type CallableFunction,
  type CallableRequest,
} from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { confirmSignInCode } from './accounts/confirmSignInCode';
import { deleteAccount } from './accounts/deleteAccount';
import { reportError } from './accounts/reportError';
import { requestSignInCode } from './accounts/signInCodes';
import { forgetPhone, signOutElsewhere } from './accounts/signingOut';
import { serveFeed } from './calendar/serveFeed';
import { announceMessage } from './chats/announceMessage';
import type { Run, Server, SignIn } from './core/scope';
import { networkAddressOf, rethrowForApp, signInOf } from './dispatch/callable';
import { runFollowUp } from './dispatch/finishFollowUps';
import { jobs, type JobName } from './dispatch/jobs';
import { runCommand } from './dispatch/runCommand';
import { exportHistory } from './export/exportHistory';
import { joinHousehold } from './family/admission';
import { openBoard, pairBoard } from './family/boards';
import { createHousehold } from './family/createHousehold';
import { pairPhone } from './family/pairing';
import { switchProfile } from './family/switchProfile';
import { getCharts } from './premium/getCharts';
import { verifyPurchase } from './premium/verifyPurchase';
import { claimDeviceToken } from './push/claimDeviceToken';

/** Every deployed function. The server is asked for late, as secrets can be read only at run time. */
export function createFunctions(getServer: () => Server) {
  const startRun = (): Run => ({ ...getServer(), now: new Date() });

  function forAnyone(
    answer: (run: Run, request: CallableRequest<unknown>) => Promise<unknown>,
  ): CallableFunction<unknown, unknown> {
    return onCall((request) => answer(startRun(), request).catch(rethrowForApp));
  }

  function forSignedIn(
    answer: (run: Run, data: unknown, signIn: SignIn) => Promise<unknown>,
  ): CallableFunction<unknown, unknown> {
    return forAnyone((run, request) => answer(run, request.data, signInOf(request)));
  }

  function every(minutes: number, name: JobName): ScheduleFunction {
    // A run that hangs keeps the next from starting, so only the hourly ones get the longest time.
    const timeoutSeconds = minutes < 60 ? 540 : 1800;
    return onSchedule({ schedule: `every ${minutes} minutes`, timeoutSeconds }, () =>
      jobs[name](startRun()),
    );
  }

  return {
    requestSignInCode: forAnyone((run, request) =>
      requestSignInCode(run, request.data, networkAddressOf(request)),
    ),
    confirmSignInCode: forAnyone((run, request) =>
      confirmSignInCode(run, request.data, {
        uid: request.auth?.uid ?? null,
        network: networkAddressOf(request),
      }),
    ),
    pairPhone: forAnyone((run, request) => pairPhone(run, request.data, networkAddressOf(request))),

    pairBoard: forAnyone((run, request) => pairBoard(run, request.data, networkAddressOf(request))),
    reportError: forAnyone((run, request) =>
      reportError(run, request.data, networkAddressOf(request)),
    ),
    command: forSignedIn(runCommand),
    createHousehold: forSignedIn(createHousehold),
    joinHousehold: forSignedIn(joinHousehold),
    switchProfile: forSignedIn(switchProfile),
    openBoard: forSignedIn(openBoard),
    signOutElsewhere: forSignedIn(signOutElsewhere),
    forgetPhone: forSignedIn(forgetPhone),
    deleteAccount: forSignedIn(deleteAccount),
    verifyPurchase: forSignedIn(verifyPurchase),
    getCharts: forSignedIn(getCharts),
    exportHistory: forSignedIn(exportHistory),

    calendarFeed: onRequest((request, response) => serveFeed(startRun(), request, response)),

    announceMessage: onDocumentCreated(
      {
        document: 'households/{householdId}/chatGroups/{groupId}/messages/{messageId}',
        retry: true,
      },
      ({ params }) => announceMessage(startRun(), params),
    ),
    claimDeviceToken: onDocumentWritten(
      { document: 'households/{householdId}/deviceTokens/{tokenId}', retry: true },
      ({ params }) => claimDeviceToken(startRun(), params),
    ),
    // Not retried by Cloud Functions, as `finishFollowUps` does that.
    runFollowUp: onDocumentCreated(
      { document: 'followUps/{id}', timeoutSeconds: 540, concurrency: 40 },
      ({ data }) => data && runFollowUp(startRun(), data),
    ),

    sendReminders: every(1, 'sendReminders'),
    finishFollowUps: every(1, 'finishFollowUps'),
    upgradeData: every(10, 'upgradeData'),
    recheckPurchases: every(15, 'recheckPurchases'),
    markMissed: every(60, 'markMissed'),
    extendSeries: every(60, 'extendSeries'),
    advanceEvents: every(60, 'advanceEvents'),
    payAllowances: every(60, 'payAllowances'),
    payInterest: every(60, 'payInterest'),
    payOutAutomatically: every(60, 'payOutAutomatically'),
    expireChallenges: every(60, 'expireChallenges'),
  };
}
