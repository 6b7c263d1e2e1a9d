import { getTileCount } from '@focus-buddy-do/functions/domain/wall';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useSync';
import { useStartingPosterId, useWallActions } from '../../hooks/useWall';
import { BlockIcon } from '../../ui/artwork/BlockIcon';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { formatCount } from '../../utils/formatNumbers';
import { POSTER_ASPECT_RATIO } from '../../utils/wall/wallGeometry';
import { PosterImage } from './PosterImage';

function StatusBadge({ build, finishedCount }) {
  const styles = useStyles();
  if (!build && finishedCount === 0) return null;
  const finishedText = finishedCount > 1 ? `Finished ×${finishedCount}` : 'Finished';
  return (
    <View style={styles.badge}>
      {!build && <Icon name="check" size={14} color="primary" strokeWidth={3} />}
      <Text variant="badge" color="primary">
        {build ? `${build.placedTiles.length} of ${getTileCount(build)} placed` : finishedText}
      </Text>
    </View>
  );
}

function PosterAction({ poster, build, finishedCount, isLocked, onOpenBuild }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const startingPosterId = useStartingPosterId();
  const { startBuild } = useWallActions();

  async function selectPoster() {
    if (!startingPosterId && (await startBuild(poster.id))) onOpenBuild();
  }

  if (build) {
    return (
      <Button
        isCompact
        label="Continue"
        accessibilityLabel={`Continue: ${poster.title}`}
        onPress={onOpenBuild}
      />
    );
  }
  if (isLocked) {
    return (
      <View style={styles.lockedNote}>
        <Icon name="lock" size={16} color="textMuted" />
        <Text variant="badge" weight="medium" color="textMuted" style={styles.lockedText}>
          One build at a time
        </Text>
      </View>
    );
  }
  const label = finishedCount > 0 ? 'Build again' : 'Select';
  return (
    <Button
      isCompact
      variant="soft"
      label={label}
      accessibilityLabel={`${label}: ${poster.title}`}
      isBusy={startingPosterId === poster.id}
      disabled={isOffline}
      onPress={selectPoster}
    />
  );
}

/** Takes the fields of a Market item. A build in progress keeps the terms at which it started. */
export function PosterCard(props) {
  const { poster, build, finishedCount } = props;
  const styles = useStyles();
  const terms = build ?? poster;
  const tileCountText = formatCount(getTileCount(terms), 'tile');
  return (
    <Card isPadded={false} style={styles.card}>
      <PosterImage posterId={poster.id} style={styles.image} />
      <View
        accessible
        aria-label={`${poster.title}, ${tileCountText}, ${formatCount(terms.tileCost, 'Block')} per tile`}
        style={styles.details}
      >
        <Text variant="row" weight="bold" numberOfLines={2}>
          {poster.title}
        </Text>
        <View style={styles.terms}>
          <Text variant="caption" color="textMuted">
            {tileCountText}
          </Text>
          <View style={styles.cost}>
            <BlockIcon size={14} />
            <Text variant="caption" color="textMuted">
              {terms.tileCost} per tile
            </Text>
          </View>
        </View>
      </View>
      <StatusBadge build={build} finishedCount={finishedCount} />
      <PosterAction {...props} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.sm },
  image: { aspectRatio: POSTER_ASPECT_RATIO, borderRadius: RADIUS.card - SPACING.sm },
  details: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  terms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  cost: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  badge: {
    position: 'absolute',
    top: 14,
    left: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  lockedNote: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  lockedText: { flexShrink: 1 },
}));
