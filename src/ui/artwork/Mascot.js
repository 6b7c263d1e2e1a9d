import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const INK = '#10353F';
const LINE = { fill: 'none', stroke: INK, strokeWidth: 4, strokeLinecap: 'round' };

const BODY_COLORS = {
  teal: { front: '#5CC4C5', side: '#2F9A9D' },
  amber: { front: '#F6C06A', side: '#D9953A' },
};

const FACES = {
  smiling: (
    <G fill={INK}>
      <Circle cx={32} cy={44} r={5} />
      <Circle cx={62} cy={44} r={5} />
      <Path d="M39 57q8 8 16 0" {...LINE} />
    </G>
  ),
  laughing: (
    <G fill={INK}>
      <Path d="M25 46q7-10 14 0M55 46q7-10 14 0" {...LINE} />
      <Path d="M38 55h18a9 10 0 0 1-18 0z" />
    </G>
  ),
  sleeping: (
    <G fill={INK}>
      <Path d="M25 44q7 8 14 0M55 44q7 8 14 0" {...LINE} />
      <Circle cx={47} cy={61} r={3.5} />
    </G>
  ),
};

/** An SVG group of 101 by 96 units, positioned with `transform`. */
export function Mascot({ color, face, transform }) {
  const { front, side } = BODY_COLORS[color];
  return (
    <G transform={transform}>
      <Rect x={7} y={6} width={94} height={90} rx={26} fill={side} />
      <Rect width={94} height={90} rx={26} fill={front} />
      <Path d="M13 26q2-12 15-14" {...LINE} stroke="#FFFFFF" strokeOpacity={0.6} strokeWidth={5} />
      <Ellipse cx={21} cy={58} rx={7} ry={4.5} fill="#F0705A" opacity={0.4} />
      <Ellipse cx={73} cy={58} rx={7} ry={4.5} fill="#F0705A" opacity={0.4} />
      {FACES[face]}
    </G>
  );
}
