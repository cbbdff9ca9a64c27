import { Dimensions, type TextProps } from 'react-native';

// react-native-web has no system text size, and drops the props that limit it. This module reads
// those props from React's tree and scales each text as a phone does.

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

let fontScale = 1;
const observer = new MutationObserver(scaleTexts);

// Registered before the app's listeners, which receive the same object.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

function getTextScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fontScale;
}

function scaleTexts(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const { classList } of elements) classList.remove('scaled-text');
  if (fontScale === 1) return;

  const texts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: getTextScale(element) };
  });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
    element.classList.add('scaled-text');
  }
  observer.takeRecords();
}

/** `scale` is the system's text size, where 1 is 100 %. */
export function setFontScale(scale: number): void {
  if (scale === fontScale) return;
  fontScale = scale;
  if (scale === 1) observer.disconnect();
  else observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  scaleTexts();
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
