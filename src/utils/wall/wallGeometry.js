import {
  WALL_COLUMN_COUNT,
  WALL_ROW_COUNT,
  WALL_SLOT_COUNT,
} from '@focus-buddy-do/functions/domain/wall';

export const POSTER_ASPECT_RATIO = 3 / 4;

/** The thickness of a frame with its mat, as a fraction of the frame's outer width. */
export const FRAME_INSET_RATIO = 0.07;
export const FRAME_ASPECT_RATIO =
  1 / ((1 - 2 * FRAME_INSET_RATIO) / POSTER_ASPECT_RATIO + 2 * FRAME_INSET_RATIO);

// As fractions of a slot's width.
const COLUMN_GAP_RATIO = 0.28;
const ROW_GAP_RATIO = 0.14;

/** Returns the width of the largest box of `aspectRatio` that fits in the given size. */
export function getFittedWidth({ width, height }, aspectRatio) {
  return Math.floor(Math.min(width, height * aspectRatio));
}

/** Returns each slot's `{x, y, width, height}` in the largest grid centred in the given size. */
export function getSlotRects({ width, height }) {
  const widthInSlots = WALL_COLUMN_COUNT + (WALL_COLUMN_COUNT + 1) * COLUMN_GAP_RATIO;
  const heightInSlots = WALL_ROW_COUNT / FRAME_ASPECT_RATIO + (WALL_ROW_COUNT + 1) * ROW_GAP_RATIO;
  const slotWidth = Math.floor(Math.min(width / widthInSlots, height / heightInSlots));
  const slotHeight = slotWidth / FRAME_ASPECT_RATIO;
  const columnGap = slotWidth * COLUMN_GAP_RATIO;
  const rowGap = slotWidth * ROW_GAP_RATIO;
  const left = (width - widthInSlots * slotWidth) / 2 + columnGap;
  const top = (height - heightInSlots * slotWidth) / 2 + rowGap;

  return Array.from({ length: WALL_SLOT_COUNT }, (_, slotIndex) => ({
    x: Math.round(left + (slotIndex % WALL_COLUMN_COUNT) * (slotWidth + columnGap)),
    y: Math.round(top + Math.floor(slotIndex / WALL_COLUMN_COUNT) * (slotHeight + rowGap)),
    width: slotWidth,
    height: Math.round(slotHeight),
  }));
}

export function getRectCenter({ x, y, width, height }) {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the index of the slot at `point`, or -1. A gap belongs to the slots beside it. */
export function findSlotIndexAt(slotRects, point) {
  'worklet';
  return slotRects.findIndex((rect) => {
    const center = getRectCenter(rect);
    const maxDistanceX = Math.ceil((rect.width + rect.width * COLUMN_GAP_RATIO) / 2);
    const maxDistanceY = Math.ceil((rect.height + rect.width * ROW_GAP_RATIO) / 2);
    return (
      Math.abs(point.x - center.x) <= maxDistanceX && Math.abs(point.y - center.y) <= maxDistanceY
    );
  });
}
