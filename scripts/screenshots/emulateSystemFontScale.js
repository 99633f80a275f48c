/**
 * Runs in the page. A browser has no system font scale, so this enlarges each text as a phone at
 * 200 % would, up to the `maxFontSizeMultiplier` of the React element that rendered it.
 */
export function emulateSystemFontScale() {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    while (fiber && !fiber.stateNode && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps?.maxFontSizeMultiplier;
  }

  function scaleTexts() {
    for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
      element.dataset.scaled = '';
      const scale = findMaxScale(element) ?? 1;
      // Zoom would also scale the minimum height of an input.
      if (element.matches('input, textarea')) element.style.fontSize = `${scale}rem`;
      else element.style.zoom = scale;
    }
  }

  new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
}
