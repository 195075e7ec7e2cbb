import type { TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** Matches what react-native-web renders for Text, nested Text and TextInput. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** react-native-web omits the font scaling props from the DOM, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  );

  for (
    let fiber = fiberEntry?.[1] as Fiber | null | undefined;
    fiber;
    fiber = fiber.return
  ) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function canChangeTextSize({ type, target }: MutationRecord): boolean {
  return (
    type === 'childList' ||
    (target instanceof Element && target.matches(TEXT_SELECTOR))
  );
}

/** Scales the app's text as a phone's text size setting does. Returns a function that undoes it. */
export function emulateFontScale(fontScale: number): () => void {
  // An animation overrides a style without changing the attributes that React owns.
  let overrides: Animation[] = [];

  function removeOverrides(): void {
    overrides.forEach(override => override.cancel());
  }

  function applyOverrides(): void {
    removeOverrides();
    const scaledTexts = Array.from(
      document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
      element => {
        const scale = Math.min(fontScale, getMaxFontScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        const keyframe = {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight:
            lineHeight === 'normal'
              ? lineHeight
              : `calc(${lineHeight} * ${scale})`,
        };
        return { element, keyframe };
      },
    );
    overrides = scaledTexts.map(({ element, keyframe }) =>
      element.animate(keyframe, { fill: 'forwards' }),
    );
  }

  const observer = new MutationObserver(mutations => {
    if (mutations.some(canChangeTextSize)) {
      applyOverrides();
    }
  });
  observer.observe(document.body, {
    attributeFilter: ['class', 'style'],
    childList: true,
    subtree: true,
  });
  applyOverrides();

  return () => {
    observer.disconnect();
    removeOverrides();
  };
}
