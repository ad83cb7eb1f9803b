/**
 * Runs in the page. react-native-web has no font scale, so this applies the phone's rule to each
 * text: `fontScale`, limited by its `maxFontSizeMultiplier` and `allowFontScaling` props. The DOM
 * does not carry them, so they are read from React's fiber. `useWindowDimensions().fontScale`
 * stays 1: a layout that adapts to it looks worse here than on a phone.
 */
function applyFontScale(fontScale) {
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] :is(span, a)')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaleLength = (length) =>
      length.endsWith('px') ? `${parseFloat(length) * getMultiplier(element)}px` : length;
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  });
  elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
}

export function scaleText(page, fontScale) {
  return page.evaluate(applyFontScale, fontScale);
}
