import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], input, textarea';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's component. */
function findMaxScale(element: Element): number {
  const [, fiber]: [string?, Fiber?] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (let ancestor = fiber ?? null; ancestor; ancestor = ancestor.return) {
    const props = ancestor.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** A phone's text size setting, which react-native-web lacks. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const scaledElements = new WeakSet<Element>();
  function scaleNewText() {
    for (const element of Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, findMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
