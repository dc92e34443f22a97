/** What is wrong with one field of some input. */
export type InputReason =
  | 'invalidInput'
  | 'required'
  | 'tooLong'
  | 'tooMany'
  | 'tooSmall'
  | 'tooLarge'
  | 'notWholeNumber'
  | 'notAnEmoji'
  | 'notAPercentage'
  | 'emailInvalid'
  | 'webLinkInvalid'
  | 'passwordTooShort'
  | 'signInCodeFormat'
  | 'codeFormat'
  | 'codeAmbiguous'
  | 'pinFormat'
  | 'currencyUnknown'
  | 'timeZoneUnknown'
  | 'dateInvalid'
  | 'timeInvalid'
  | 'dateInPast'
  | 'endsBeforeStart'
  | 'eventEndsTooEarly'
  | 'eventTooLong'
  | 'pickSomeone'
  | 'pickADay'
  | 'pickAWeek'
  | 'noDaysLeft'
  | 'afterDoneShared'
  | 'pickAChore'
  | 'quietHoursEmpty'
  | 'amountNotNumber'
  | 'amountAmbiguous'
  | 'amountTooPrecise'
  | 'amountNegative'
  | 'amountZero'
  | 'amountTooLarge'
  | 'pointsNotWhole';

type AccessReason =
  | 'signInEnded'
  | 'notMember'
  | 'notPermitted'
  | 'ownerOnly'
  | 'emailNotConfirmed'
  | 'emailTaken'
  | 'wrongPassword'
  | 'tooManySignIns'
  | 'signInCodeWrong'
  | 'signInCodeExpired'
  | 'tooManySignInCodes'
  | 'tooManyGuesses'
  | 'noAccount'
  | 'passwordNeeded'
  | 'mailNotSent'
  | 'codeWrong'
  | 'codeUsed'
  | 'codeExpired'
  | 'tooManyWrongCodes'
  | 'pinWrong'
  | 'pinLocked'
  | 'parentPinNeeded';

type FamilyReason =
  | 'householdIdTaken'
  | 'householdLimit'
  | 'memberLimit'
  | 'memberGone'
  | 'boardLimit'
  | 'notOnBoard'
  | 'alreadyMember'
  | 'ownerMustTransfer'
  | 'needsOwnAccount'
  | 'confirmHouseholdDeletion'
  | 'currencyInUse'
  | 'currencyToHandOver'
  | 'currencyAllowanceDue'
  | 'currencyChallengeRunning'
  | 'currencyRequestWaiting'
  | 'currencyWorkWaiting';

type ChoreReason =
  | 'choreGone'
  | 'stepGone'
  | 'freeChoreLimit'
  | 'choreLimit'
  | 'tooEarlyToTick'
  | 'takenByOther'
  | 'alreadyReviewed'
  | 'rejectionLimit'
  | 'alreadyDone'
  | 'rewardChanged'
  | 'dayChanged'
  | 'openToAll'
  | 'skipTooOld'
  | 'nudgedRecently'
  | 'nobodyToNudge'
  | 'quietNow'
  | 'awayThatDay'
  | 'absenceGone'
  | 'absenceLimit';

type EventReason =
  | 'eventGone'
  | 'eventDayGone'
  | 'eventLimit'
  | 'storedEventLimit'
  | 'deletedDaysLimit'
  | 'dinnerTooFar';

type WalletReason =
  | 'balanceTooLow'
  | 'balanceReserved'
  | 'balanceSaved'
  | 'goalGone'
  | 'goalLimit'
  | 'goalLocked'
  | 'goalNotFull'
  | 'moreThanGoalNeeds'
  | 'moreThanGoalHolds'
  | 'allowanceGone'
  | 'paydayGone'
  | 'payoutNeedsMoney'
  | 'entryGone'
  | 'alreadyCorrected'
  | 'notACorrection'
  | 'formerCurrency'
  | 'rewardGone'
  | 'rewardLimit'
  | 'requestLimit'
  | 'alreadyRequested'
  | 'requestSettled';

type SharingReason =
  | 'listGone'
  | 'itemGone'
  | 'wishClaimed'
  | 'claimLimit'
  | 'freeListLimit'
  | 'listLimit'
  | 'itemLimit'
  | 'chatGone'
  | 'chatLimit'
  | 'sharedChatParentsOnly'
  | 'reportLimit'
  | 'linkGone'
  | 'linkToSelf'
  | 'alreadyLinked'
  | 'linkLimit';

type PremiumReason =
  | 'premiumNeeded'
  | 'challengeLimit'
  | 'challengeOver'
  | 'purchaseUnknown'
  | 'purchaseEnded'
  | 'purchaseElsewhere'
  | 'storeUnavailable';

type DeliveryReason =
  | 'earlierSaveArrived'
  | 'outboxFull'
  | 'changesStillWaiting'
  | 'phoneStorageFull'
  | 'notUpToDate'
  | 'setAside'
  | 'waitingWorkLost'
  | 'tooManyErrorReports';

/** A stable key that the app translates. */
export type Reason =
  | InputReason
  | AccessReason
  | FamilyReason
  | ChoreReason
  | EventReason
  | WalletReason
  | SharingReason
  | PremiumReason
  | DeliveryReason;

export interface RefusalDetails {
  reason: Reason;
  /** The input field that the message belongs beside. */
  field?: string;
  limit?: number;
  minutes?: number;
  name?: string;
  /** The chore or item that a queued command was about, as its screen may be long closed. */
  subject?: string;
}

/** A final "no". Sending the same thing again would not help, unlike after any other error. */
export class Refusal extends Error {
  readonly details: RefusalDetails;

  constructor(reason: Reason, facts: Omit<RefusalDetails, 'reason'> = {}) {
    super(reason);
    this.details = { ...facts, reason };
  }
}

export function isRefusal(error: unknown, reason: Reason): boolean {
  return error instanceof Refusal && error.details.reason === reason;
}

export function permit(isAllowed: boolean): asserts isAllowed {
  if (!isAllowed) throw new Refusal('notPermitted');
}

export function requireRoom(count: number, limit: number, reason: Reason): void {
  if (count >= limit) throw new Refusal(reason, { limit });
}
