import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React owners. */
function findScaleLimit(element: Element): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates a phone's text size setting in the browser preview, where the scale is always 1. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  const dimensions = { ...getDimensions('window'), fontScale };
  Dimensions.get = (name) => (name === 'window' ? dimensions : getDimensions(name));

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    // Every size is read before any is written, because nested text inherits it.
    const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = Math.min(fontScale, findScaleLimit(element));
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
