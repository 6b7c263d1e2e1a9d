import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePartner } from '../../hooks/usePartner';
import { useIsLoaded } from '../../hooks/useSync';
import { useListTasks } from '../../hooks/useTasks';
import { Avatar } from '../../ui/Avatar';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/breakpoints';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, ROW_LAYOUT, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatNumber } from '../../utils/formatNumbers';

const ACCESSIBILITY_ACTIONS = [{ name: 'options', label: 'List options' }];

function PartnerBadge({ partner, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Icon name="users" size={13} color="primary" />
      <Text variant="badge" color="primary" numberOfLines={1} style={styles.shrink}>
        {partner.firstName}
      </Text>
    </View>
  );
}

/** A long press calls `onOpenMenu(listId)`. */
export const ListRow = memo(function ListRow({ list, onOpenMenu }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const partner = usePartner(list.matchId);
  const { open, done } = useListTasks(list.id);
  const totalCount = open.length + done.length;
  const areTasksLoaded = useIsLoaded('tasks');
  const hasCounts = areTasksLoaded || totalCount > 0;
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const isNameFullWidth = isLargeText || (isNarrowScreen && list.isShared);
  const labelParts = [
    list.name,
    partner && `shared with ${partner.firstName}`,
    hasCounts ? `${open.length} open of ${totalCount}` : 'loading',
    list.isPending && 'pending',
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
      onLongPress={() => onOpenMenu(list.id)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onOpenMenu(list.id)}
      style={styles.row}
    >
      {partner ? <Avatar person={partner} size={42} /> : <IconTile icon="listTodo" />}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <View style={[styles.name, isNameFullWidth && styles.fullWidthName]}>
            <Text weight="bold" align="left" numberOfLines={partner ? 1 : 2} style={styles.shrink}>
              {list.name}
            </Text>
            {partner && (
              <PartnerBadge partner={partner} style={isLargeText && styles.fullWidthBadge} />
            )}
            {list.isPending && <Icon name="cloudUpload" size={15} color="textMuted" />}
          </View>
          {hasCounts && (
            <Text variant="caption" color="textMuted">
              <Text variant="caption" weight="bold">
                {formatNumber(open.length)} open
              </Text>
              {` / ${formatNumber(totalCount)}`}
            </Text>
          )}
        </View>
        <ProgressBar progress={totalCount === 0 ? 0 : done.length / totalCount} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { ...ROW_LAYOUT, paddingVertical: 14 },
  body: { flex: 1, gap: SPACING.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  fullWidthName: { flexBasis: '100%', flexWrap: 'wrap' },
  fullWidthBadge: { maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  badge: {
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySoft,
  },
}));
