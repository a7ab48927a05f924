const TAP_TOLERANCE = 10;

/** A finger that swipes does not also tap, but a mouse that drags still clicks. */
export function suppressClickAfterDrag(): void {
  let origin = { x: 0, y: 0 };
  window.addEventListener(
    "pointerdown",
    ({ x, y }) => {
      origin = { x, y };
    },
    true,
  );
  window.addEventListener(
    "click",
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.hypot(event.x - origin.x, event.y - origin.y) > TAP_TOLERANCE)
        event.stopPropagation();
    },
    true,
  );
}
