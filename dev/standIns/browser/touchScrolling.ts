/**
 * On a phone, `scrollEnabled={false}` also stops a touch that is already down from scrolling. A
 * browser reads `touch-action` only when the touch starts, so this applies it to each move.
 */
export function applyTouchActionDuringTouches(): void {
  function handleTouchMove(event: TouchEvent): void {
    const decidingStyle = event
      .composedPath()
      .flatMap((target) => (target instanceof Element ? getComputedStyle(target) : []))
      .find(({ touchAction, overflow }) => touchAction === 'none' || /auto|scroll/.test(overflow));
    if (event.cancelable && decidingStyle?.touchAction === 'none') event.preventDefault();
  }
  document.addEventListener('touchmove', handleTouchMove, { passive: false });
}
