import { useMemo } from 'react';
import { useDocumentStore } from '../stores/documentStore';
import { useSyncStatusStore } from '../stores/syncStatusStore';
import { wallActions } from '../stores/wallActions';
import { useWallRequestStore } from '../stores/wallRequestStore';
import { compareByCreation } from '../utils/tasks/taskOrder';
import {
  canAffordTile,
  getMarketItems,
  getRevealedTiles,
  predictWallLayout,
} from '../utils/wall/wallState';
import { useProfile } from './useProfile';
import { useCollection } from './useSync';

const WALL_COLLECTIONS = ['posters', 'builds', 'wallSlots'];

const usePendingRequests = () => useWallRequestStore((state) => state.pendingRequests);

export const useWallActions = () => wallActions;

/** Starts syncing the Wall's data. Returns `loaded`, else `offline`, `failed` or `loading`. */
export function useWallLoadState() {
  useCollection('posters');
  useCollection('builds');
  useCollection('wallSlots');
  return useSyncStatusStore(({ loadedCollections, isDisconnected, hasListenerError }) => {
    if (WALL_COLLECTIONS.every((name) => loadedCollections.includes(name))) return 'loaded';
    if (isDisconnected) return 'offline';
    return hasListenerError ? 'failed' : 'loading';
  });
}

export function usePosterImageUrl(posterId) {
  return useDocumentStore((state) => state.posters[posterId]?.imageUrl);
}

/** Only the latest build can be in progress: the server deletes one that is exchanged. */
export function useBuilds() {
  const buildsById = useCollection('builds');
  return useMemo(() => {
    const builds = Object.values(buildsById).sort(compareByCreation);
    const latestBuild = builds.at(-1);
    return {
      latestBuild,
      activeBuild: latestBuild?.state === 'building' ? latestBuild : null,
      finishedBuilds: builds.filter((build) => build.state === 'finished'),
    };
  }, [buildsById]);
}

export function useMarketItems() {
  const postersById = useCollection('posters');
  const builds = useBuilds();
  return useMemo(() => getMarketItems(Object.values(postersById), builds), [postersById, builds]);
}

/** Counts the tiles that await the server's answer as revealed and paid for. */
export function useBuildProgress(build) {
  const pendingRequests = usePendingRequests();
  const { blocksBalance } = useProfile();
  return {
    revealedTiles: getRevealedTiles(build, pendingRequests),
    isTileAffordable: canAffordTile(build, pendingRequests, blocksBalance),
  };
}

/** Returns the build id or null at each slot index, with pending changes applied. */
export function useWallLayout() {
  return predictWallLayout(useCollection('wallSlots'), usePendingRequests());
}

/** Returns the id of the poster whose selection awaits the server's answer, if there is one. */
export function useStartingPosterId() {
  return usePendingRequests().find(({ name }) => name === 'startBuild')?.payload.posterId;
}

export function useIsHangPending(buildId) {
  return usePendingRequests().some(
    ({ name, payload }) => name === 'assignWallSlot' && payload.buildId === buildId,
  );
}
