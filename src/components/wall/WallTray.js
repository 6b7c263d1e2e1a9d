import { FlatList, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PosterImage } from './PosterImage';

export const TRAY_HEIGHT = 72;
const ITEM_SIZE = { width: MIN_TOUCH_SIZE, height: 58 };
const ITEM_GAP = SPACING.sm;
// The partly visible poster shows that the tray scrolls.
const VISIBLE_ITEM_COUNT = 2.4;
// Horizontal movement scrolls the tray, so only vertical movement starts a drag.
const DRAG_ACTIVATION_RANGE = [-8, 8];

const ItemSeparator = () => <View style={{ width: ITEM_GAP }} />;

function TrayPoster({ build, index, top, scrollOffset, isSelected, isEditable, drag, onPress }) {
  const styles = useStyles();
  const dragGesture = drag
    .createDragGesture(build.id, () => {
      'worklet';
      const x = SPACING.gutter + index * (ITEM_SIZE.width + ITEM_GAP) - scrollOffset.get();
      return { x, y: top + (TRAY_HEIGHT - ITEM_SIZE.height) / 2, ...ITEM_SIZE };
    })
    .activeOffsetY(DRAG_ACTIVATION_RANGE)
    .enabled(isEditable);

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={build.id === drag.draggedBuildId && styles.draggedItem}>
        <Touchable
          label={`Hang ${build.title}`}
          aria-selected={isSelected}
          disabled={!isEditable}
          onPress={() => onPress(build)}
          style={[styles.item, isSelected && styles.selectedItem]}
        >
          <PosterImage posterId={build.posterId} style={styles.image} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

/** The finished `builds` that are not on the wall, then `children`. `top` is its y on the board. */
export function WallTray({ builds, selectedBuild, children, ...itemProps }) {
  const styles = useStyles();
  const scrollOffset = useSharedValue(0);
  return (
    <View style={styles.tray}>
      <FlatList
        horizontal
        data={builds}
        renderItem={({ item, index }) => (
          <TrayPoster
            build={item}
            index={index}
            scrollOffset={scrollOffset}
            isSelected={item === selectedBuild}
            {...itemProps}
          />
        )}
        ItemSeparatorComponent={ItemSeparator}
        windowSize={5}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.x)}
        style={[styles.scroller, builds.length > 0 && styles.filledScroller]}
        contentContainerStyle={styles.items}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tray: {
    height: TRAY_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.surface,
  },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    maxWidth: VISIBLE_ITEM_COUNT * (ITEM_SIZE.width + ITEM_GAP),
  },
  filledScroller: { marginRight: SPACING.md },
  items: { alignItems: 'center' },
  item: { ...ITEM_SIZE, borderRadius: 6 },
  selectedItem: { padding: 2, borderWidth: 2, borderColor: colors.primary },
  draggedItem: { opacity: 0.3 },
  image: { flex: 1, borderRadius: 3 },
}));
