import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePartner } from '../../hooks/usePartner';
import { useListTasks } from '../../hooks/useTasks';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatNumber } from '../../utils/formatNumbers';

const ACCESSIBILITY_ACTIONS = [{ name: 'options', label: 'List options' }];

function PartnerBadge({ partner }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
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
  const labelParts = [
    list.name,
    partner && `shared with ${partner.firstName}`,
    `${open.length} open of ${totalCount}`,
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
          <View style={styles.name}>
            <Text weight="bold" numberOfLines={partner ? 1 : 2} style={styles.shrink}>
              {list.name}
            </Text>
            {partner && <PartnerBadge partner={partner} />}
            {list.isPending && <Icon name="cloudUpload" size={15} color="textMuted" />}
          </View>
          <Text variant="caption" color="textMuted">
            <Text variant="caption" weight="bold">
              {formatNumber(open.length)} open
            </Text>
            {` / ${formatNumber(totalCount)}`}
          </Text>
        </View>
        <ProgressBar progress={totalCount === 0 ? 0 : done.length / totalCount} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
    paddingHorizontal: SPACING.lg,
  },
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
