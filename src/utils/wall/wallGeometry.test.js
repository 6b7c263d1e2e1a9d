import { findSlotIndexAt, getFittedWidth, getSlotRects } from './wallGeometry';

// The area that a 320×568 screen leaves for the slots.
const slotRects = getSlotRects({ width: 320, height: 280 });

describe('getSlotRects', () => {
  it('fits the last slot on the smallest screen at a tappable size', () => {
    expect(slotRects[11]).toEqual({ x: 197, y: 210, width: 47, height: 60 });
  });
});

describe('findSlotIndexAt', () => {
  it.each([
    ['inside a slot', { x: 160, y: 105 }, 4],
    ['in the gap beside a slot', { x: 127, y: 40 }, 0],
    ['beside the grid', { x: 20, y: 40 }, -1],
    ['below the grid', { x: 160, y: 300 }, -1],
  ])('resolves a point %s', (_, point, expectedIndex) => {
    expect(findSlotIndexAt(slotRects, point)).toBe(expectedIndex);
  });
});

describe('getFittedWidth', () => {
  it.each([
    [{ width: 300, height: 800 }, 300],
    [{ width: 300, height: 200 }, 150],
  ])('fits a 3:4 box in %j at width %i', (size, expectedWidth) => {
    expect(getFittedWidth(size, 0.75)).toBe(expectedWidth);
  });
});
