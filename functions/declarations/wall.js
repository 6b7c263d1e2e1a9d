import { assignWallSlot as handleAssignWallSlot } from '../handlers/wall/assignWallSlot.js';
import { clearWallSlot as handleClearWallSlot } from '../handlers/wall/clearWallSlot.js';
import { placeTile as handlePlaceTile } from '../handlers/wall/placeTile.js';
import { startBuild as handleStartBuild } from '../handlers/wall/startBuild.js';
import { defineCallable } from '../runtime.js';

export const startBuild = defineCallable(handleStartBuild);
export const placeTile = defineCallable(handlePlaceTile);
export const assignWallSlot = defineCallable(handleAssignWallSlot);
export const clearWallSlot = defineCallable(handleClearWallSlot);
