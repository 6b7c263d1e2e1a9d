import { onSchedule } from 'firebase-functions/v2/scheduler';
import { deleteAccount as handleDeleteAccount } from './handlers/account/deleteAccount.js';
import { markConversationRead as handleMarkConversationRead } from './handlers/chat/markConversationRead.js';
import { sendMessage as handleSendMessage } from './handlers/chat/sendMessage.js';
import { getServerTime as handleGetServerTime } from './handlers/clock/getServerTime.js';
import { acceptInvite as handleAcceptInvite } from './handlers/invites/acceptInvite.js';
import { createInvite as handleCreateInvite } from './handlers/invites/createInvite.js';
import { runMaintenance as handleRunMaintenance } from './handlers/maintenance/runMaintenance.js';
import { cancelSearch as handleCancelSearch } from './handlers/matching/cancelSearch.js';
import { pollSearch as handlePollSearch } from './handlers/matching/pollSearch.js';
import { respondToMatch as handleRespondToMatch } from './handlers/matching/respondToMatch.js';
import { startSearch as handleStartSearch } from './handlers/matching/startSearch.js';
import { applyMutations as handleApplyMutations } from './handlers/mutations/applyMutations.js';
import { createProfile as handleCreateProfile } from './handlers/profile/createProfile.js';
import { blockUser as handleBlockUser } from './handlers/safety/blockUser.js';
import { endMatch as handleEndMatch } from './handlers/safety/endMatch.js';
import { reportMatch as handleReportMatch } from './handlers/safety/reportMatch.js';
import { assignWallSlot as handleAssignWallSlot } from './handlers/wall/assignWallSlot.js';
import { clearWallSlot as handleClearWallSlot } from './handlers/wall/clearWallSlot.js';
import { placeTile as handlePlaceTile } from './handlers/wall/placeTile.js';
import { startBuild as handleStartBuild } from './handlers/wall/startBuild.js';
import { defineCallable, getServerContext, INSTANCE_MEMORY } from './runtime.js';

export const createProfile = defineCallable(handleCreateProfile);
export const applyMutations = defineCallable(handleApplyMutations);
export const getServerTime = defineCallable(handleGetServerTime);
export const markConversationRead = defineCallable(handleMarkConversationRead);
export const sendMessage = defineCallable(handleSendMessage);
export const acceptInvite = defineCallable(handleAcceptInvite);
export const createInvite = defineCallable(handleCreateInvite);
export const cancelSearch = defineCallable(handleCancelSearch);
export const pollSearch = defineCallable(handlePollSearch);
export const respondToMatch = defineCallable(handleRespondToMatch);
export const startSearch = defineCallable(handleStartSearch);
export const blockUser = defineCallable(handleBlockUser);
export const endMatch = defineCallable(handleEndMatch);
export const reportMatch = defineCallable(handleReportMatch);
export const startBuild = defineCallable(handleStartBuild);
export const placeTile = defineCallable(handlePlaceTile);
export const assignWallSlot = defineCallable(handleAssignWallSlot);
export const clearWallSlot = defineCallable(handleClearWallSlot);
export const deleteAccount = defineCallable(handleDeleteAccount);

// The timeout is shorter than the interval, so two runs never overlap.
export const runMaintenance = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 540, memory: INSTANCE_MEMORY },
  () => handleRunMaintenance(getServerContext()),
);
