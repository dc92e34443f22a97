import { TripEditorSheet } from '../screens/away/TripEditorSheet';
import { TwoHomesEditorSheet } from '../screens/away/TwoHomesEditorSheet';
import { ChatEditorSheet } from '../screens/chats/ChatEditorSheet';
import { ChatMembersSheet } from '../screens/chats/ChatMembersSheet';
import { GiveChoreSheet } from '../screens/chores/GiveChoreSheet';
import { MoveChoreSheet } from '../screens/chores/MoveChoreSheet';
import { ReviewChoreSheet } from '../screens/chores/ReviewChoreSheet';
import { StartersSheet } from '../screens/chores/StartersSheet';
import { ChoreOrEventSheet, EventEditorSheet } from '../screens/events/EventEditorSheet';
import { EventSheet } from '../screens/events/EventSheet';
import { AddChildSheet } from '../screens/family/AddChildSheet';
import { BoardCodeSheet } from '../screens/family/BoardCodeSheet';
import { InviteSheet } from '../screens/family/InviteSheet';
import { PairingCodeSheet } from '../screens/family/PairingCodeSheet';
import { ProfileEditorSheet } from '../screens/family/ProfileEditorSheet';
import { SetPinSheet } from '../screens/family/SetPinSheet';
import { EnterLinkCodeSheet } from '../screens/links/EnterLinkCodeSheet';
import { LinkCodeSheet } from '../screens/links/LinkCodeSheet';
import { ItemEditorSheet } from '../screens/lists/ItemEditorSheet';
import { ListEditorSheet } from '../screens/lists/ListEditorSheet';
import { ChallengeEditorSheet } from '../screens/premium/ChallengeEditorSheet';
import { GoalEditorSheet } from '../screens/saving/GoalEditorSheet';
import { InterestEditorSheet } from '../screens/saving/InterestEditorSheet';
import { MoveSavingsSheet } from '../screens/saving/MoveSavingsSheet';
import { ExportSheet } from '../screens/settings/ExportSheet';
import { HouseholdSettingsSheet } from '../screens/settings/HouseholdSettingsSheet';
import { PreferencesSheet } from '../screens/settings/PreferencesSheet';
import { AllowanceEditorSheet } from '../screens/wallet/AllowanceEditorSheet';
import { RewardEditorSheet } from '../screens/wallet/RewardEditorSheet';
import { WalletEntrySheet } from '../screens/wallet/WalletEntrySheet';
import { DinnerSheet } from '../screens/week/DinnerSheet';
import { Group, Route } from './Stack';

export const sheetOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
} as const;

export const sheetRoutes = (
  <Group screenOptions={sheetOptions}>
    <Route name="ChoreEditor" component={ChoreOrEventSheet} />
    <Route name="Event" component={EventSheet} />
    <Route name="EventEditor" component={EventEditorSheet} />
    <Route name="Dinner" component={DinnerSheet} />
    <Route name="ReviewChore" component={ReviewChoreSheet} />
    <Route name="MoveChore" component={MoveChoreSheet} />
    <Route name="GiveChore" component={GiveChoreSheet} />
    <Route name="Starters" component={StartersSheet} />
    <Route name="TripEditor" component={TripEditorSheet} />
    <Route name="TwoHomesEditor" component={TwoHomesEditorSheet} />
    <Route name="WalletEntry" component={WalletEntrySheet} />
    <Route name="AllowanceEditor" component={AllowanceEditorSheet} />
    <Route name="GoalEditor" component={GoalEditorSheet} />
    <Route name="MoveSavings" component={MoveSavingsSheet} />
    <Route name="InterestEditor" component={InterestEditorSheet} />
    <Route name="RewardEditor" component={RewardEditorSheet} />
    <Route name="ListEditor" component={ListEditorSheet} />
    <Route name="ItemEditor" component={ItemEditorSheet} />
    <Route name="ChatEditor" component={ChatEditorSheet} />
    <Route name="ChatMembers" component={ChatMembersSheet} />
    <Route name="ProfileEditor" component={ProfileEditorSheet} />
    <Route name="SetPin" component={SetPinSheet} />
    <Route name="PairingCode" component={PairingCodeSheet} />
    <Route name="BoardCode" component={BoardCodeSheet} />
    <Route name="AddChild" component={AddChildSheet} />
    <Route name="Invite" component={InviteSheet} />
    <Route name="LinkCode" component={LinkCodeSheet} />
    <Route name="EnterLinkCode" component={EnterLinkCodeSheet} />
    <Route name="HouseholdSettings" component={HouseholdSettingsSheet} />
    <Route name="Preferences" component={PreferencesSheet} />
    <Route name="Export" component={ExportSheet} />
    <Route name="ChallengeEditor" component={ChallengeEditorSheet} />
  </Group>
);
