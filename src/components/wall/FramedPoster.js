import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PictureFrame } from '../../ui/artwork/PictureFrame';
import { PosterImage } from './PosterImage';

export const FramedPoster = memo(function FramedPoster({ posterId, width }) {
  return (
    <PictureFrame width={width}>
      <PosterImage posterId={posterId} style={styles.image} />
    </PictureFrame>
  );
});

const styles = StyleSheet.create({
  image: { flex: 1 },
});
