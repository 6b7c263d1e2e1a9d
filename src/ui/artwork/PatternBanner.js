import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** Three geometric tiles that fill the parent's width and are cropped to `height`. */
export function PatternBanner({ height }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox="0 0 300 100"
      preserveAspectRatio="xMidYMin slice"
    >
      <Rect width={101} height={100} fill="#F6EBD9" />
      <Path d="M101 100H0A100 100 0 0 1 101 0z" fill="#E2603F" />
      <Rect x={100} width={101} height={100} fill="#1B2A41" />
      <Circle cx={150} cy={50} r={36} fill="#E8A94A" />
      <Rect x={200} width={100} height={100} fill="#9ED5D1" />
      <Path d="M200 50a50 50 0 0 1 100 0zM200 100a50 50 0 0 1 100 0z" fill="#12777A" />
    </Svg>
  );
}
