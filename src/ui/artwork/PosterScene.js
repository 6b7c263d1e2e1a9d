import { Circle, G, Path, Rect } from 'react-native-svg';
import { Mascot } from './Mascot';

/** An Illustration scene: a mascot beside a framed poster with one tile left to place. */
export function PosterScene() {
  return (
    <G>
      <G transform="translate(136 22) rotate(5)">
        <Rect width={112} height={144} rx={4} fill="#3B2F27" />
        <Rect x={5} y={5} width={102} height={134} fill="#FFFCF5" />
        <Rect x={11} y={11} width={90} height={122} fill="#F9B97F" />
        <Circle cx={38} cy={42} r={15} fill="#FFF4DA" />
        <Path d="M11 96l16-22 10 11 21-31 43 52H11z" fill="#8B7BA0" />
        <Path d="M58 54l12 15-8-3-5 6-4-6-4 1z" fill="#FFFCF5" />
        <Rect x={11} y={104} width={90} height={29} fill="#3E9A9D" />
        <Rect x={55} y={71} width={48} height={64} fill="#FFFCF5" />
        <Rect x={57} y={73} width={44} height={60} rx={7} fill="#DDE1E6" />
        <Path d="M79 95v16M71 103h16" stroke="#8D939B" strokeWidth={4} strokeLinecap="round" />
      </G>
      <Mascot color="amber" face="laughing" transform="translate(36 94) rotate(-6) scale(0.98)" />
    </G>
  );
}
