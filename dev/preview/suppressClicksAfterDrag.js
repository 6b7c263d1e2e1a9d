const MAX_CLICK_DISTANCE = 12;

/**
 * A mouse drag ends with a click, unlike a touch, so a swiped row would also open.
 * Returns the stop function.
 */
export function suppressClicksAfterDrag() {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let start = { x: 0, y: 0 };

  function handleClick(event) {
    const isPointerClick = event.detail > 0;
    const distance = Math.hypot(event.x - start.x, event.y - start.y);
    if (isPointerClick && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), options);
  window.addEventListener('click', handleClick, options);
  return () => controller.abort();
}
