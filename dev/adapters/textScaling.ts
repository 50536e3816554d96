import { Dimensions, StyleSheet, type TextProps } from 'react-native';

import { TEXT_SCALE_KEY } from './previewSettings';

interface Fiber {
  memoizedProps: TextProps;
  return: Fiber | null;
  type: unknown;
}

/** What react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = 'div[dir], h1, span, input, textarea';

// react-native-web passes no scaling prop to the DOM, so they are read from React's tree.
function findScaledTextProps(element: Element): TextProps | undefined {
  const entry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber')
  );
  let fiber: Fiber | null | undefined = entry?.[1].return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps.maxFontSizeMultiplier) return fiber.memoizedProps;
  }
  return undefined;
}

function scaleText(element: HTMLElement, scale: number): void {
  const props = findScaledTextProps(element);
  if (!props || props.allowFontScaling === false) return;
  const factor = Math.min(scale, props.maxFontSizeMultiplier ?? scale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize) element.style.fontSize = `${fontSize * factor}px`;
  if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
}

/** Applies `TEXT_SCALE_KEY` the way a phone applies its text size setting. */
export function startTextScaling(): void {
  const scale = Number(localStorage.getItem(TEXT_SCALE_KEY) ?? 1);
  if (scale === 1) return;

  const reportFontScale = () => {
    Dimensions.get('window').fontScale = scale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>(TEXT_SELECTOR)
      .forEach(element => scaleText(element, scale))
  ).observe(document.body, { childList: true, subtree: true });
}
