import type { Page } from '@playwright/test';

interface FontScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  memoizedProps: FontScalingProps | null;
  return: Fiber | null;
}

/** Runs in the page. react-native-web drops the font scaling props, so they are read from React's fiber tree. */
function scaleText(fontScale: number) {
  function findProp<TName extends keyof FontScalingProps>(element: Element, name: TName) {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = entry?.[1] as Fiber | null | undefined;
    while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
    return fiber?.memoizedProps?.[name];
  }

  const elements = document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea');
  // Nested text inherits its size, so every size is read before the first one changes.
  const texts = [...elements]
    .filter(element => findProp(element, 'allowFontScaling') !== false)
    .map(element => ({
      style: element.style,
      original: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      scale: Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') ?? fontScale),
      fontSize: parseFloat(getComputedStyle(element).fontSize),
      lineHeight: parseFloat(getComputedStyle(element).lineHeight),
    }));
  for (const { style, scale, fontSize, lineHeight } of texts) {
    style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) style.lineHeight = `${lineHeight * scale}px`;
  }
  return texts;
}

/**
 * Scales the mounted text as a phone's text size setting does, and returns a function that restores it.
 * `useWindowDimensions().fontScale` stays 1, so a layout that is computed from it does not adapt.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  const scaledTexts = await page.evaluateHandle(scaleText, fontScale);
  return () =>
    scaledTexts.evaluate(texts => {
      for (const { style, original } of texts) Object.assign(style, original);
    });
}
