import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getShelfClearance, Shelf } from '../../ui/artwork/Shelf';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { useRaisedToasts } from '../../ui/toastClearance';
import { getSlotRects } from '../../utils/wall/wallGeometry';
import { DraggedPoster } from './DraggedPoster';
import { PosterSheet } from './PosterSheet';
import { TrayStatus } from './TrayStatus';
import { usePosterDrag } from './usePosterDrag';
import { useWallArrangement } from './useWallArrangement';
import { WallSlot } from './WallSlot';
import { TRAY_HEIGHT, WallTray } from './WallTray';

const MIN_HEIGHT_FOR_FULL_SHELF = 520;

/** The slots, the shelf and the tray, scaled to `size` so that a drag never has to scroll. */
export function WallBoard({ size }) {
  const styles = useStyles();
  const { slotBuilds, trayBuilds, selectedBuild, isEditable, ...wall } = useWallArrangement();
  const [viewedBuild, setViewedBuild] = useState(null);
  useRaisedToasts(useIsFocused() ? TRAY_HEIGHT : 0);

  const isCompact = size.height < MIN_HEIGHT_FOR_FULL_SHELF;
  const trayTop = size.height - TRAY_HEIGHT;
  const gridHeight = Math.max(0, trayTop - getShelfClearance(isCompact));
  const slotRects = getSlotRects({ width: size.width, height: gridHeight });

  function dropBuild(buildId, { slotIndex, isOnTray }) {
    if (slotIndex !== -1) wall.moveBuild(wall.findBuild(buildId), slotIndex);
    else if (isOnTray) wall.takeDownBuild(wall.findBuild(buildId));
  }

  const drag = usePosterDrag({ slotBuilds, slotRects, trayTop, onDrop: dropBuild });
  const draggedBuild = wall.findBuild(drag.draggedBuildId);

  // Both press handlers ignore the release that ends a drag.
  function pressSlot(slotIndex) {
    if (draggedBuild) return;
    if (selectedBuild) wall.moveBuild(selectedBuild, slotIndex);
    else setViewedBuild(slotBuilds[slotIndex]);
  }

  function pressTrayPoster(build) {
    if (draggedBuild) return;
    if (build === selectedBuild) wall.clearSelection();
    else wall.selectBuild(build);
  }

  const posterProps = { selectedBuild, isEditable, drag };
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.wall}>
        <Shelf width={size.width} isCompact={isCompact} />
        {slotBuilds.map((build, slotIndex) => (
          <WallSlot
            key={slotIndex}
            slotIndex={slotIndex}
            rect={slotRects[slotIndex]}
            build={build}
            onPress={() => pressSlot(slotIndex)}
            onLongPress={() => wall.takeDownBuild(build)}
            {...posterProps}
          />
        ))}
      </View>
      <WallTray builds={trayBuilds} top={trayTop} onPress={pressTrayPoster} {...posterProps}>
        <TrayStatus
          isOffline={!isEditable}
          hasSelection={Boolean(selectedBuild)}
          hungCount={slotBuilds.filter(Boolean).length}
          trayCount={trayBuilds.length}
          onCancelSelection={wall.clearSelection}
        />
      </WallTray>
      {draggedBuild && (
        <DraggedPoster posterId={draggedBuild.posterId} size={slotRects[0]} drag={drag} />
      )}
      {viewedBuild && (
        <PosterSheet
          build={viewedBuild}
          isEditable={isEditable}
          onMove={wall.selectBuild}
          onTakeDown={wall.takeDownBuild}
          onClose={() => setViewedBuild(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wall: {
    flex: 1,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.wall,
  },
}));
