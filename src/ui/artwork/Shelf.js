import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { Mascot } from './Mascot';

const VIEW_HEIGHT = 90;
const LEAF_ANGLES = [-50, -25, 0, 25, 50];
const LEAF_COLORS = ['#3E8560', '#5FA66B'];
const COMPACT_SCALE = 0.62;

/** Returns the height that content centered above the shelf must leave free. */
export function getShelfClearance(isCompact) {
  return isCompact ? 14 : 84;
}

/** Spans the bottom of its parent. The compact shelf keeps its objects in the corners. */
export const Shelf = memo(function Shelf({ width, isCompact }) {
  const scale = isCompact ? COMPACT_SCALE : 1;
  const viewWidth = width / scale;
  return (
    <Svg aria-hidden width={width} height={Math.floor(VIEW_HEIGHT * scale)} style={styles.shelf}>
      <G transform={`scale(${scale})`}>
        <Rect y={70} width={viewWidth} height={20} fill="#B98A5E" />
        <Rect y={68} width={viewWidth} height={7} fill="#D4A877" />
        {LEAF_ANGLES.map((angle, index) => (
          <Ellipse
            key={angle}
            cx={44}
            cy={22}
            rx={7}
            ry={20}
            fill={LEAF_COLORS[index % LEAF_COLORS.length]}
            transform={`rotate(${angle} 44 48)`}
          />
        ))}
        <Path d="M28 44h32l-5 25H33z" fill="#D8714F" />
        {!isCompact && (
          <G>
            <Rect x={96} y={58} width={58} height={10} rx={2} fill="#12777A" />
            <Rect x={101} y={48} width={50} height={10} rx={2} fill="#E8A94A" />
          </G>
        )}
        <G transform={`translate(${viewWidth - 98} 0)`}>
          <Mascot color="teal" face="smiling" transform="translate(0 28) scale(0.42)" />
          <Mascot color="amber" face="laughing" transform="translate(46 36) scale(0.34)" />
        </G>
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  shelf: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
