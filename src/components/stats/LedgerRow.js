import { StyleSheet, View } from 'react-native';
import { BlockIcon } from '../../ui/artwork/BlockIcon';
import { useIsLargeText } from '../../ui/breakpoints';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { ROW_LAYOUT, SPACING } from '../../ui/theme';

const REASON_DETAILS = {
  task_done: { icon: 'check', label: 'Task done' },
  task_undone: {
    icon: 'x',
    label: 'Task unticked',
    color: 'textMuted',
    background: 'surfaceMuted',
  },
  tile_spent: {
    icon: 'image',
    label: 'Tile placed',
    color: 'rewardText',
    background: 'rewardSoft',
  },
};

export function LedgerRow({ entry: { delta, reason, refTitle, entryCount } }) {
  const isLargeText = useIsLargeText();
  const { label: singleEntryLabel, ...tileProps } = REASON_DETAILS[reason];
  const label = entryCount > 1 ? `${entryCount} tiles placed` : singleEntryLabel;
  const amount = delta > 0 ? `+${delta}` : `−${-delta}`;
  return (
    <View accessible aria-label={`${refTitle}, ${label}, ${amount}`} style={styles.row}>
      {!isLargeText && <IconTile {...tileProps} />}
      <View style={styles.text}>
        <Text variant="row" align="left" numberOfLines={2}>
          {refTitle}
        </Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </View>
      <View style={styles.amount}>
        <Text weight="bold" color={delta > 0 ? 'rewardText' : 'textMuted'}>
          {amount}
        </Text>
        <BlockIcon size={16} isMuted={delta < 0} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: SPACING.md },
  text: { flex: 1 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
