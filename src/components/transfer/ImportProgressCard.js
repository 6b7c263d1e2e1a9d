import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useSync';
import { useImportProgress } from '../../hooks/useTransfer';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatCount, formatNumber } from '../../utils/formatNumbers';
import { describeImportSize } from './transferText';

function describeProgress(progress, isOffline) {
  const { syncedCount, taskCount } = progress;
  if (syncedCount === taskCount) {
    return { icon: 'check', title: 'Import complete', detail: describeImportSize(progress) };
  }
  const countText = `${formatNumber(syncedCount)} of ${formatCount(taskCount, 'task')} synced`;
  return {
    icon: 'cloudUpload',
    title: isOffline ? 'Saved on this phone' : 'Syncing your import',
    detail: `${countText}. They are already in your lists.`,
  };
}

function ProgressTitle({ title }) {
  useAnnouncement(title);
  return <Text variant="row">{title}</Text>;
}

export function ImportProgressCard() {
  const navigation = useNavigation();
  const progress = useImportProgress();
  const isOffline = useIsOffline();
  if (!progress) return null;

  const { syncedCount, taskCount } = progress;
  const { icon, title, detail } = describeProgress(progress, isOffline);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} />
        <View style={styles.lines}>
          <ProgressTitle title={title} />
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </View>
      {syncedCount < taskCount && <ProgressBar progress={syncedCount / taskCount} />}
      <Button
        isCompact
        variant="soft"
        label="Go to my lists"
        onPress={() => navigation.popTo('Tabs', { screen: 'Todo' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1 },
});
