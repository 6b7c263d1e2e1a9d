import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

const FACE_PATHS = [
  'M3.5 7.2L12 12v9.6l-8.5-4.8z',
  'M20.5 7.2L12 12v9.6l8.5-4.8z',
  'M12 2.4l8.5 4.8L12 12 3.5 7.2z',
];
const AMBER_FACES = ['#E8A94A', '#C9822A', '#F9CF80'];
const GREY_FACES = ['#A9AEB5', '#8D939B', '#C8CCD1'];

export const BlockIcon = memo(function BlockIcon({ size = 20, isMuted }) {
  const faceColors = isMuted ? GREY_FACES : AMBER_FACES;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G strokeLinejoin="round" strokeWidth={1.5}>
        {FACE_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={faceColors[index]} stroke={faceColors[index]} />
        ))}
      </G>
    </Svg>
  );
});
