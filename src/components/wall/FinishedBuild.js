import { getTotalCost } from '@focus-buddy-do/functions/domain/wall';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useSync';
import { Confetti } from '../../ui/artwork/Confetti';
import { PictureFrame } from '../../ui/artwork/PictureFrame';
import { Button } from '../../ui/Button';
import { MeasuredView } from '../../ui/MeasuredView';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';
import { formatCount } from '../../utils/formatNumbers';
import {
  FRAME_ASPECT_RATIO,
  FRAME_INSET_RATIO,
  getFittedWidth,
} from '../../utils/wall/wallGeometry';
import { OfflineStrip } from '../sync/OfflineStrip';
import { PosterImage } from './PosterImage';

const FRAME_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };
const CONFETTI_TIMING = { duration: 300, easing: Easing.out(Easing.back(1.4)) };
const CONFETTI_DELAY_MS = 200;

/** The frame closes around the poster, and confetti then bursts from behind it. */
function FramingAnimation({ posterId, width }) {
  const frameProgress = useSharedValue(0);
  const confettiProgress = useSharedValue(0);
  const height = width / FRAME_ASPECT_RATIO;
  const inset = width * FRAME_INSET_RATIO;

  useEffect(() => {
    frameProgress.set(withTiming(1, FRAME_TIMING));
    confettiProgress.set(withDelay(CONFETTI_DELAY_MS, withTiming(1, CONFETTI_TIMING)));
  }, [frameProgress, confettiProgress]);

  const frameStyle = useAnimatedStyle(() => ({
    opacity: frameProgress.get(),
    transform: [{ scale: interpolate(frameProgress.get(), [0, 1], [1.4, 1]) }],
  }));
  const posterStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(frameProgress.get(), [0, 1], [1.25, 1]) }],
  }));

  return (
    <>
      <Confetti width={width} height={height} progress={confettiProgress} />
      <Animated.View style={[styles.frame, frameStyle]}>
        <PictureFrame width={width} />
      </Animated.View>
      <Animated.View style={posterStyle}>
        <PosterImage
          posterId={posterId}
          style={{ width: width - 2 * inset, height: height - 2 * inset }}
        />
      </Animated.View>
    </>
  );
}

export function FinishedBuild({ build, onHang }) {
  const isOffline = useIsOffline();
  const headline = `You built ${build.title}`;
  useAnnouncement(headline);

  return (
    <>
      <OfflineStrip />
      <MeasuredView style={styles.posterArea}>
        {(size) => (
          <FramingAnimation
            posterId={build.posterId}
            width={getFittedWidth(size, FRAME_ASPECT_RATIO)}
          />
        )}
      </MeasuredView>
      <View style={styles.summary}>
        <Text
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        >
          {headline}
        </Text>
        <Text variant="callout" color="textMuted" align="center">
          {formatCount(getTotalCost(build), 'Block')}, all from finished tasks.
        </Text>
      </View>
      <Button label="Hang on My Wall" disabled={isOffline} onPress={onHang} />
    </>
  );
}

const styles = StyleSheet.create({
  posterArea: {
    flexGrow: 1,
    minHeight: 140,
    marginHorizontal: SPACING.xxl,
    marginVertical: SPACING.xs,
  },
  summary: { gap: 2, marginBottom: SPACING.xs },
  frame: { position: 'absolute' },
});
