import { View } from 'react-native';
import { TimerBar } from '../components/timer/TimerBar';
import { TAB_LIST_PROPS } from '../ui/accessibility';
import { BottomBar } from '../ui/BottomBar';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles, RADIUS } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { MAX_CHROME_FONT_SCALE } from '../ui/typography';

function TabButton({ options: { title, icon, badgeCount = 0 }, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? `${title}, ${badgeCount} unread` : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon name={icon} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="badge"
        weight={isSelected ? 'extrabold' : 'semibold'}
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Reads `title`, `icon` and an optional `badgeCount` from each screen's options. */
export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  return (
    <>
      <TimerBar />
      <BottomBar {...TAB_LIST_PROPS} style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </BottomBar>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', paddingTop: 8, paddingHorizontal: 6 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  iconPill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedIconPill: { backgroundColor: colors.primarySoft },
  badge: { position: 'absolute', top: -4, left: 30 },
}));
