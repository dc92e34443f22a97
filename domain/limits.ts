/** Past any of these the server refuses, and the message names the limit. */
export const limits = {
  members: 20,
  householdsPerAccount: 10,
  devicesPerMember: 10,
  pushTokensPerMember: 10,
  freeChores: 15,
  premiumChores: 1000,
  freeListsPerType: 3,
  premiumListsPerType: 50,
  listItems: 1000,
  chatGroups: 20,
  familyLinks: 10,
  absences: 50,
  rewards: 50,
  waitingRequestsPerMember: 20,
  activeChallenges: 40,
  approvalsAtOnce: 50,
  remindersPerChore: 3,
  reminderOffsetMinutes: 7 * 24 * 60,
  repeatEvery: 99,
  challengeTarget: 100,
  amount: 1_000_000,
  wrongCodesPerHour: 10,
  reportsPerHour: 10,
  errorReportsPerHour: 10,
  waitingCommands: 2000,
} as const;

/** In characters. */
export const textLimits = {
  displayName: 30,
  name: 40,
  title: 80,
  listItem: 120,
  reason: 200,
  message: 2000,
  notes: 2000,
} as const;
