import { createContext, use, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { MAXIMUM_BAR_FONT_SCALE, MAXIMUM_FONT_SCALE, MAXIMUM_FONT_SIZE } from "./theme";

const FontScaleContext = createContext(1);

/** Supplies the phone's font size setting to `useFontScale`. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAXIMUM_FONT_SCALE);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

interface FontScaleLimitProps {
  /** By default, the limit for a part that does not scroll and must leave room for the content. */
  maximum?: number;
  children: ReactNode;
}

export function FontScaleLimit({ maximum = MAXIMUM_BAR_FONT_SCALE, children }: FontScaleLimitProps): ReactElement {
  const fontScale = Math.min(useFontScale(), maximum);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

export function useFontScale(): number {
  return use(FontScaleContext);
}

/** `fontSize` at the current font scale. Growth stops at `MAXIMUM_FONT_SIZE`. */
export function useScaledFontSize(fontSize: number): number {
  return Math.max(fontSize, Math.min(fontSize * useFontScale(), MAXIMUM_FONT_SIZE));
}
