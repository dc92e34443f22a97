import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Trip } from '../../domain/chores/absence';
import type { ChoreReward } from '../../domain/chores/chore';
import type { Verdict } from '../../domain/chores/commands';
import type { CommandInput } from '../../domain/commands';
import type { EventDay } from '../../domain/events/eventDays';
import type { ListIdentity, ListItem, ListType } from '../../domain/lists/list';
import type { Reason } from '../../domain/refusal';
import type { Day } from '../../domain/time/days';
import type { Unit } from '../../domain/wallet/amount';
import type { Goal } from '../../domain/wallet/goal';
import type { Reward } from '../../domain/wallet/spending';

export type TabRoutes = Record<'Today' | 'Wallet' | 'Lists' | 'Chats' | 'Family', undefined>;

type ForMember = { memberId: string };

export type Routes = {
  Welcome: undefined;
  CodeSignIn: { email: string; resetsPassword: boolean };
  PairPhone: undefined;
  PairBoard: undefined;
  ConfirmEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  Households: undefined;
  UnknownZone: undefined;
  CreateHousehold: undefined;
  JoinHousehold: { code: string } | undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  AllChores: undefined;
  ChoreDetail: { choreId: string; occurrenceId?: string; seenOn?: Day };
  ChoreEditor:
    | { day: Day; title?: string; isEvent?: boolean }
    | { copyOf: CommandInput<'saveChore'> }
    | { draft: CommandInput<'saveChore'>; alwaysNeedsApproval: boolean };
  ReviewChore: { occurrenceId: string; verdict: Verdict; shownReward: ChoreReward };
  MoveChore: { occurrenceId: string; dueDate: Day };
  GiveChore: { occurrenceId: string; assigneeId: string };
  /** With no member, it is for all the children. */
  Starters: ForMember | undefined;
  Away: undefined;
  TripEditor: { trip: Trip } | undefined;
  TwoHomesEditor: ForMember;

  Week: { day: Day };
  Event: EventDay;
  EventEditor: { draft: CommandInput<'saveEvent'>; onlyDay?: Day };
  Dinner: { day: Day; title?: string };

  MemberWallet: ForMember;
  WalletEntry: ForMember & {
    kind: 'credit' | 'debit' | 'payout';
    unit?: Unit;
    amount?: string;
    reason?: string;
    correctsId?: string;
  };
  AllowanceEditor: { draft: CommandInput<'saveAllowance'>; isRunning: boolean };
  GoalEditor: ForMember & { goal?: Goal };
  MoveSavings: ForMember & { goal: Goal; direction: 'putAside' | 'takeOut' };
  InterestEditor: ForMember & { percent: string };
  PayDay: undefined;
  Rewards: undefined;
  RewardEditor: { reward: Reward } | undefined;

  List: { householdId: string; listId: string; isNew?: boolean };
  ListEditor: { type: ListType } | { draft: CommandInput<'saveList'> };
  ItemEditor: { list: ListIdentity; item: ListItem };

  Chat: { householdId: string; groupId: string };
  ChatMembers: Routes['Chat'];
  ChatEditor: { draft: CommandInput<'saveChatGroup'>; wasShared: boolean } | undefined;

  Member: ForMember;
  ProfileEditor: { draft: CommandInput<'updateProfile'> };
  SetPin: ForMember;
  PairingCode: ForMember;
  AddChild: undefined;
  Invite: undefined;
  SwitchProfile: undefined;
  Links: undefined;
  LinkCode: undefined;
  EnterLinkCode: undefined;

  Boards: undefined;
  BoardCode: { memberIds: string[] };
  Board: undefined;
  BoardShopping: { listId: string };
  LeaveBoard: undefined;

  Settings: undefined;
  HouseholdSettings: undefined;
  Notifications: undefined;
  CalendarFeed: undefined;
  Preferences: undefined;
  Export: undefined;

  Paywall: { reason: Reason; explanation: string } | undefined;
  Challenges: undefined;
  ChallengeEditor: undefined;
  Charts: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
