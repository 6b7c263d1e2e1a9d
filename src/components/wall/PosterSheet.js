import { getTileCount, getTotalCost } from '@focus-buddy-do/functions/domain/wall';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '../../ui/breakpoints';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/theme';
import { formatCount } from '../../utils/formatNumbers';
import { FRAME_ASPECT_RATIO, getFittedWidth } from '../../utils/wall/wallGeometry';
import { OfflineStrip } from '../sync/OfflineStrip';
import { FramedPoster } from './FramedPoster';

const MAX_WINDOW_HEIGHT_FRACTION = 0.53;
// Leaves room for stacked buttons or the offline strip.
const COMPACT_WINDOW_HEIGHT_FRACTION = 0.4;

/** A hung poster at full size, with the tap equivalents of dragging and long-pressing it. */
export function PosterSheet({ build, isEditable, onMove, onTakeDown, onClose }) {
  const { width, height } = useWindowDimensions();
  const isCompact = useIsLargeText() || !isEditable;
  const maxSize = {
    width: width - 2 * SPACING.gutter,
    height: height * (isCompact ? COMPACT_WINDOW_HEIGHT_FRACTION : MAX_WINDOW_HEIGHT_FRACTION),
  };
  const subtitle = `${formatCount(getTileCount(build), 'tile')} · built with ${formatCount(getTotalCost(build), 'Block')}`;

  function selectAction(runAction) {
    onClose();
    runAction(build);
  }

  return (
    <Sheet title={build.title} subtitle={subtitle} onClose={onClose}>
      <View accessible role="img" aria-label={build.title} style={styles.poster}>
        <FramedPoster
          posterId={build.posterId}
          width={getFittedWidth(maxSize, FRAME_ASPECT_RATIO)}
        />
      </View>
      <OfflineStrip />
      <ButtonRow>
        <Button
          label="Move"
          variant="soft"
          disabled={!isEditable}
          onPress={() => selectAction(onMove)}
        />
        <Button
          label="Take down"
          variant="outline"
          disabled={!isEditable}
          onPress={() => selectAction(onTakeDown)}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  poster: { alignSelf: 'center', marginBottom: SPACING.md },
});
