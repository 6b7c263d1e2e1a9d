import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBuilds, useWallActions, useWallLayout } from '../../hooks/useWall';
import { SPACING } from '../../ui/theme';
import { BuildProgress } from './BuildProgress';
import { FLIP_DURATION_MS } from './BuildTile';
import { FinishedBuild } from './FinishedBuild';
import { WallEmptyState } from './WallEmptyState';

function CurrentBuild({ build, onHang }) {
  const isFinished = build.state === 'finished';
  const [isFinishDisplayed, setIsFinishDisplayed] = useState(isFinished);

  // The server can confirm the last tile before that tile has finished flipping.
  useEffect(() => {
    if (!isFinished) return undefined;
    const timeoutId = setTimeout(() => setIsFinishDisplayed(true), FLIP_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isFinished]);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {isFinishDisplayed ? (
        <FinishedBuild build={build} onHang={onHang} />
      ) : (
        <BuildProgress build={build} />
      )}
    </ScrollView>
  );
}

/** Displays the latest build while it is not on the wall. */
export function BuildSection({ onOpenSection }) {
  const { latestBuild } = useBuilds();
  const layout = useWallLayout();
  const { hangBuild } = useWallActions();

  function hangLatestBuild() {
    hangBuild(latestBuild.id);
    onOpenSection('myWall');
  }

  if (!latestBuild || layout.includes(latestBuild.id)) {
    return (
      <WallEmptyState
        title="No poster selected"
        message="Pick one in the Market, then reveal it tile by tile with your Blocks."
        action={{ label: 'Browse the Market', onPress: () => onOpenSection('market') }}
      />
    );
  }
  return <CurrentBuild key={latestBuild.id} build={latestBuild} onHang={hangLatestBuild} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
});
