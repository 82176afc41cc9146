import { Dimensions } from "react-native";

function appendStyleSheet(css: string): void {
  document.head.append(Object.assign(document.createElement("style"), { textContent: css }));
}

/** react-native-safe-area-context reads its insets from the padding of a probe element. */
export function simulateSafeArea(): void {
  const hasNotch = window.innerHeight >= 750;
  appendStyleSheet(`
    body > div[style*="safe-area-inset"] {
      padding: ${hasNotch ? "47px 0 34px" : "20px 0 0"} !important;
    }
    * { scrollbar-width: none; }
    input, textarea { outline: none; }
  `);
}

type TextScalingProps = { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
type Fiber = { memoizedProps: TextScalingProps | null; return: Fiber | null };

/** react-native-web drops the scaling props, so they are read from the element's React parents. */
function getMaximumScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales text as a phone's text size setting does. It needs Chromium's mobile emulation. */
export function simulateTextScale(textScale: number): void {
  function applyFontScale() {
    Dimensions.get("window").fontScale = textScale;
  }

  function scaleTextElements() {
    for (const element of document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")) {
      if (element.style.getPropertyValue("text-size-adjust")) continue;
      const scale = Math.min(textScale, getMaximumScale(element));
      element.style.setProperty("text-size-adjust", `${scale * 100}%`);
    }
  }

  applyFontScale();
  Dimensions.addEventListener("change", applyFontScale);
  new MutationObserver(scaleTextElements).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
