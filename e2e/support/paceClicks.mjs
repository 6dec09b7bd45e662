// Above the interval and twice the distance of useGuardedPress.
const COVER = {durationMs: 400, size: 80};

/**
 * Playwright clicks faster than a person reads, and the app takes two quick
 * clicks at one position for a double tap. This covers a clicked position
 * briefly, so that `locator.click()` waits. To double-tap, use `page.touchscreen`.
 */
export const paceClicks = pageOrContext =>
  pageOrContext.addInitScript(({durationMs, size}) => {
    const coverPosition = ({pointerType, clientX, clientY}) => {
      if (pointerType !== 'mouse' || window !== window.top) {
        return;
      }
      const cover = document.createElement('div');
      cover.style.cssText = `position: fixed; z-index: 100000; translate: -50% -50%;
        left: ${clientX}px; top: ${clientY}px; width: ${size}px; height: ${size}px`;
      document.documentElement.append(cover);
      setTimeout(() => cover.remove(), durationMs);
    };
    addEventListener('click', coverPosition, {capture: true});
  }, COVER);
