const MAX_TAP_DISTANCE = 12;

/** A finger that has swiped does not also tap. A mouse does, which would open a swiped row. */
export function ignoreClicksAfterDrags(): void {
  let pressX = 0;
  window.addEventListener(
    'pointerdown',
    event => {
      pressX = event.clientX;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - pressX) > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
