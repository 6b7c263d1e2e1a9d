import { StyleSheet } from 'react-native';
import { useBuilds } from '../../hooks/useWall';
import { MeasuredView } from '../../ui/MeasuredView';
import { WallBoard } from './WallBoard';
import { WallEmptyState } from './WallEmptyState';

export function MyWallSection({ onOpenSection }) {
  const { activeBuild, finishedBuilds } = useBuilds();
  if (finishedBuilds.length === 0) {
    const action = activeBuild
      ? { label: 'Continue building', onPress: () => onOpenSection('build') }
      : { label: 'Browse the Market', onPress: () => onOpenSection('market') };
    return (
      <WallEmptyState
        title="Build a poster to decorate your wall"
        message="There is room for twelve, and every task you finish brings one closer."
        action={action}
      />
    );
  }
  return <MeasuredView style={styles.board}>{(size) => <WallBoard size={size} />}</MeasuredView>;
}

const styles = StyleSheet.create({
  board: { flex: 1 },
});
