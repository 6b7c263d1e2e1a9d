import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Mascot } from './Mascot';
import { PosterScene } from './PosterScene';

const VIEW_WIDTH = 280;
const VIEW_HEIGHT = 204;
const SPARKLE_PATH = 'M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10z';
const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

const SCENES = {
  partners: (
    <G>
      <Mascot color="teal" face="smiling" transform="translate(34 78) rotate(-7) scale(1.12)" />
      <Mascot color="amber" face="laughing" transform="translate(158 82) rotate(8) scale(0.94)" />
      <Circle cx={156} cy={42} r={21} fill="#12777A" />
      <Path d="M146 42l7 7 13-14" {...ROUND_LINE} stroke="#FFFFFF" strokeWidth={4.5} />
      <Path d={SPARKLE_PATH} transform="translate(206 44)" fill="#E8A94A" />
      <Path d={SPARKLE_PATH} transform="translate(100 36) scale(0.7)" fill="#4FB6B8" />
    </G>
  ),
  checklist: (
    <G>
      <G transform="translate(140 30) rotate(6)">
        <Rect width={106} height={138} rx={16} fill="#FFFFFF" stroke="#CDE6E6" strokeWidth={2} />
        <Circle cx={26} cy={34} r={10} fill="#12777A" />
        <Path d="M21.5 34l3.5 3.5 6-7" {...ROUND_LINE} stroke="#FFFFFF" strokeWidth={2.5} />
        <Circle cx={26} cy={69} r={9} fill="none" stroke="#B9C4CC" strokeWidth={2.5} />
        <Circle cx={26} cy={104} r={9} fill="none" stroke="#B9C4CC" strokeWidth={2.5} />
        <Path d="M48 34h38M48 69h30M48 104h22" {...ROUND_LINE} stroke="#DDE5E8" strokeWidth={8} />
      </G>
      <Mascot color="teal" face="smiling" transform="translate(38 92) rotate(-5)" />
      <Path d={SPARKLE_PATH} transform="translate(86 54)" fill="#E8A94A" />
    </G>
  ),
  poster: <PosterScene />,
  sleeping: (
    <G>
      <Mascot color="amber" face="sleeping" transform="translate(78 80) rotate(-5) scale(1.12)" />
      <Path
        d="M190 62h13l-13 15h13M214 30h18l-18 21h18"
        {...ROUND_LINE}
        stroke="#4FB6B8"
        strokeWidth={4.5}
      />
    </G>
  ),
};

/** `name` is a key of SCENES. */
export function Illustration({ name, width }) {
  const height = (width * VIEW_HEIGHT) / VIEW_WIDTH;
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      <Circle cx={140} cy={104} r={96} fill="#4FB6B8" opacity={0.13} />
      <Ellipse cx={140} cy={182} rx={104} ry={8} fill="#10353F" opacity={0.08} />
      {SCENES[name]}
    </Svg>
  );
}
