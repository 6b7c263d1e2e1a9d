import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { HungPoster } from './HungPoster';

// The highlight must be larger than the lifted poster that covers its slot.
const HOVERED_HIGHLIGHT_SCALE = 1.24;

/** While `selectedBuild` waits for a slot, every slot is highlighted as a target for it. */
export function WallSlot({
  slotIndex,
  rect,
  build,
  selectedBuild,
  isEditable,
  drag,
  onPress,
  onLongPress,
}) {
  const styles = useStyles();
  const { hoveredSlotIndex, draggedBuildId, createDragGesture } = drag;
  const isTarget = Boolean(selectedBuild);
  const isMovable = Boolean(build) && isEditable && !isTarget;
  const isMoving = build && (build === selectedBuild || build.id === draggedBuildId);

  const dragGesture = createDragGesture(build?.id, () => {
    'worklet';
    return rect;
  }).enabled(isMovable);
  const highlightStyle = useAnimatedStyle(() => {
    const isHovered = hoveredSlotIndex.get() === slotIndex;
    return {
      opacity: isTarget || isHovered ? 1 : 0,
      transform: [{ scale: isHovered ? HOVERED_HIGHLIGHT_SCALE : 1 }],
    };
  });
  const bounds = { left: rect.x, top: rect.y, width: rect.width, height: rect.height };

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={[styles.slot, bounds]}>
        {!build && <View style={styles.outline} />}
        <Animated.View style={[styles.highlight, build && styles.outerHighlight, highlightStyle]} />
        <Touchable
          label={`Spot ${slotIndex + 1}: ${build?.title ?? 'empty'}`}
          accessibilityHint={selectedBuild && `Hangs ${selectedBuild.title} here`}
          disabled={!build && !isTarget}
          onPress={onPress}
          onLongPress={isMovable ? onLongPress : undefined}
          style={styles.target}
        >
          {build && (
            <HungPoster key={build.id} build={build} width={rect.width} isDimmed={isMoving} />
          )}
          {!build && isTarget && <Icon name="plus" color="primary" />}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // On a small screen, the minimum touch size is wider than the slot.
  slot: { position: 'absolute', alignItems: 'center' },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  outerHighlight: { inset: -3 },
  target: { flex: 1, width: '100%', alignItems: 'center', justifyContent: 'center' },
  outline: {
    position: 'absolute',
    inset: 0,
    opacity: 0.6,
    borderRadius: 6,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
