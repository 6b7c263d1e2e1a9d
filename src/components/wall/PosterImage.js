import { Image } from 'expo-image';
import { View } from 'react-native';
import { usePosterImageUrl } from '../../hooks/useWall';
import { createThemedStyles } from '../../ui/theme';

/** Decorative: the control or text beside it names the poster. `style` gives the size. */
export function PosterImage({ posterId, style }) {
  const styles = useStyles();
  const imageUrl = usePosterImageUrl(posterId);
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Image source={imageUrl} recyclingKey={posterId} style={styles.image} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden', backgroundColor: colors.tile, pointerEvents: 'none' },
  image: { flex: 1 },
}));
