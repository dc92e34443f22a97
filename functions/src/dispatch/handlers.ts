import type { CommandInput, CommandName, CommandResult } from '../../../domain/commands';
import { getCalendarFeed, resetCalendarFeed } from '../calendar/feedTokens';
import { deleteChatGroup, leaveSharedChat, saveChatGroup } from '../chats/groups';
import { reportMessage } from '../chats/reportMessage';
import { deleteAbsence, saveTrip, saveTwoHomes } from '../chores/absences';
import {
  deleteOccurrence,
  reassignOccurrence,
  rescheduleOccurrence,
  restoreOccurrence,
} from '../chores/changeOneDay';
import { deleteChore } from '../chores/deleteChore';
import { nudge } from '../chores/nudge';
import { approveChores, reviewChore } from '../chores/reviewChore';
import { addChores, saveChore } from '../chores/saveChore';
import { takeBackTick, tickChore } from '../chores/tickChore';
import { tickStep } from '../chores/tickStep';
import type { CommandScope } from '../core/scope';
import { deleteDinner, saveDinner } from '../dinners/dinners';
import { deleteEvent, deleteEventDay, saveEvent } from '../events/events';
import { addChild, createInvite } from '../family/admission';
import { createBoardCode } from '../family/boards';
import { leaveHousehold, removeMember } from '../family/departure';
import { signOutDevice, signOutPhones } from '../family/devices';
import { createPairingCode } from '../family/pairing';
import { previewDeparture } from '../family/parentAccess';
import { setPin } from '../family/pins';
import { setLanguage, setNotification, updateProfile } from '../family/profile';
import { setPermission, setRole, transferOwnership } from '../family/roles';
import { updateHousehold } from '../family/updateHousehold';
import { acceptLink, createLinkCode, requestLink, unlink } from '../links/links';
import { claimWish, releaseWish } from '../lists/claims';
import { addListItem, deleteListItems, editListItem } from '../lists/items';
import { deleteList, saveList } from '../lists/lists';
import { cancelChallenge, startChallenge } from '../premium/challenges';
import { savePreferences } from '../premium/savePreferences';
import { saveAllowance, stopAllowance } from '../wallet/allowances';
import { deleteGoal, putAside, saveForWish, saveGoal } from '../wallet/goals';
import { markHandedOver } from '../wallet/handOver';
import { setInterest } from '../wallet/interest';
import { adjustWallet, recordPayout } from '../wallet/manualEntries';
import { deleteReward, saveReward } from '../wallet/rewards';
import { dismissRequest } from '../wallet/settleRequest';
import {
  askForGoal,
  askForReward,
  askForWish,
  cancelRequest,
  reviewRequest,
} from '../wallet/spendRequests';

type Handler<Name extends CommandName> = (
  scope: CommandScope,
  input: CommandInput<Name>,
) => CommandResult<Name> | Promise<CommandResult<Name>>;

export const handlers: { [Name in CommandName]: Handler<Name> } = {
  addChild,
  setPin,
  createInvite,
  createPairingCode,
  createBoardCode,
  signOutDevice,
  signOutPhones,
  updateProfile,
  setLanguage,
  setRole,
  setPermission,
  previewDeparture,
  transferOwnership,
  removeMember,
  leaveHousehold,
  updateHousehold,

  saveChore,
  addChores,
  deleteChore,
  deleteOccurrence,
  restoreOccurrence,
  rescheduleOccurrence,
  reassignOccurrence,
  approveChores,
  tickChore,
  tickStep,
  takeBackTick,
  reviewChore,
  nudge,
  saveTrip,
  saveTwoHomes,
  deleteAbsence,

  saveEvent,
  deleteEvent,
  deleteEventDay,
  saveDinner,
  deleteDinner,

  adjustWallet,
  recordPayout,
  markHandedOver,
  saveAllowance,
  stopAllowance,
  saveReward,
  deleteReward,
  askForReward,
  askForWish,
  askForGoal,
  reviewRequest,
  cancelRequest,
  dismissRequest,
  saveGoal,
  saveForWish,
  deleteGoal,
  putAside,
  setInterest,

  saveList,
  deleteList,
  addListItem,
  editListItem,
  deleteListItems,
  claimWish,
  releaseWish,

  saveChatGroup,
  deleteChatGroup,
  leaveSharedChat,
  reportMessage,

  createLinkCode,
  requestLink,
  acceptLink,
  unlink,

  setNotification,
  getCalendarFeed,
  resetCalendarFeed,

  startChallenge,
  cancelChallenge,
  savePreferences,
};
