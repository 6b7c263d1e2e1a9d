import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

const COLORS = ['#F0856A', '#4FB6B8', '#E8A94A'];
const PIECE_COUNT = 34;
const MIN_DISTANCE = 12;
const DISTANCE_RANGE = 30;
const GOLDEN_RATIO = 1.618;

// Multiples of the golden ratio scatter the pieces evenly, and equally at every render.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const scatter = (index * GOLDEN_RATIO) % 1;
  return {
    direction: index % 2 === 0 ? -1 : 1,
    distance: MIN_DISTANCE + scatter * DISTANCE_RANGE,
    heightFraction: index / (PIECE_COUNT - 1) - 0.5,
    angleDeg: 180 + ((index * 67) % 180),
    shape: {
      width: 8 + (index % 4) * 2,
      height: 6 + (index % 5) * 0.75,
      backgroundColor: COLORS[index % COLORS.length],
    },
  };
});

function ConfettiPiece({ piece, width, height, progress }) {
  const { direction, distance, heightFraction, angleDeg, shape } = piece;
  const burstStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * direction * (width / 2 + distance) },
      { translateY: progress.get() * heightFraction * height },
      { rotate: `${progress.get() * direction * angleDeg}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, shape, burstStyle]} />;
}

/**
 * Bursts from the center of a centering parent to both sides of a box of `width` by `height`, as
 * the shared value `progress` goes from 0 to 1.
 */
export function Confetti(props) {
  return PIECES.map((piece, index) => <ConfettiPiece key={index} piece={piece} {...props} />);
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', borderRadius: 2 },
});
