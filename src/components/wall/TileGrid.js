import { getTileCount } from '@focus-buddy-do/functions/domain/wall';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../ui/theme';
import { POSTER_ASPECT_RATIO } from '../../utils/wall/wallGeometry';
import { BuildTile } from './BuildTile';
import { PosterImage } from './PosterImage';

/** The tiles are covers over a single image, so the poster is decoded once for any grid size. */
export function TileGrid({ build, maxWidth, revealedTiles, ...tileProps }) {
  const { cols, rows } = build;
  // Fractional sizes would let the image show between adjacent covers.
  const width = Math.floor(maxWidth / cols);
  const height = Math.floor(maxWidth / POSTER_ASPECT_RATIO / rows);
  return (
    <View style={{ width: width * cols, height: height * rows }}>
      <PosterImage posterId={build.posterId} style={styles.image} />
      {Array.from({ length: getTileCount(build) }, (_, tileIndex) => (
        <BuildTile
          key={tileIndex}
          tileIndex={tileIndex}
          cost={build.tileCost}
          bounds={{
            left: (tileIndex % cols) * width,
            top: Math.floor(tileIndex / cols) * height,
            width,
            height,
          }}
          isRevealed={revealedTiles.includes(tileIndex)}
          {...tileProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, margin: 1, borderRadius: RADIUS.input },
});
