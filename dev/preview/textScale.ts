import { Dimensions, type TextProps } from 'react-native';

// react-native-web has no font scaling, so this module applies it to the rendered elements.

/** Matches what `Text`, a nested `Text` and `TextInput` render. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/** The scaling props never reach the DOM, so they are read from React's node for the element. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleLength(length: string, scale: number): string {
  return length === 'normal' ? length : `${parseFloat(length) * scale}px`;
}

function scaleTextElements(textScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute('data-scaled-text'));
  // Every size is read before any is written, because nested text inherits its size.
  const unscaledSizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledSizes) {
    const scale = Math.min(textScale, getMaxScale(element));
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
    element.setAttribute('data-scaled-text', '');
  }
}

/** Scales font sizes and line heights as a phone's text size setting does. Call before rendering. */
export function applyTextScale(textScale: number): void {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale: textScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  new MutationObserver(() => scaleTextElements(textScale)).observe(document.body, {
    childList: true,
    subtree: true,
    attributeFilter: ['class'],
  });
}
