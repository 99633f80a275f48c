/**
 * Runs in the page. A browser has no system font scale, so this enlarges each text as a phone at
 * 200 % would, up to the `maxFontSizeMultiplier` of the React element that rendered it.
 */
export function emulateSystemFontScale() {
  function findMaxScale(element) {
    const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    return [fiber?.return, fiber?.return?.return, fiber?.return?.return?.return]
      .map((ancestor) => ancestor?.memoizedProps?.maxFontSizeMultiplier)
      .find(Boolean);
  }

  function scaleTexts() {
    for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
      element.dataset.scaled = '';
      element.style.zoom = findMaxScale(element) ?? 1;
    }
  }

  new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
}
