import { Platform, type TextStyle } from "react-native";
import { createBasesFromColor, rgb } from "solarizer";

interface ToneColors {
  face: string;
  pressed: string;
  edge: string;
  text: string;
}

type Channels = typeof rgb.yellow;

const DARKEST_SHADE = "#00212b";

/** solarizer returns channels outside 0 to 255. */
function formatColor(channels: Channels): string {
  return `rgb(${channels.map((channel) => Math.min(Math.max(channel, 0), 255)).join(", ")})`;
}

function createTone(face: Channels, text: string): ToneColors {
  const shades = createBasesFromColor(face, "base0").asRgbMap();
  return { face: formatColor(face), pressed: formatColor(shades.base00), edge: formatColor(shades.base01), text };
}

/** The shade of an accent that is readable as text on the page and on rows. */
function lightenAccent(accent: Channels): string {
  return formatColor(createBasesFromColor(accent, "base01").asRgbMap().base1);
}

export const colors = {
  page: "#002b36",
  surface: "#073642",
  surfacePressed: "#0f4452",
  inputBackground: DARKEST_SHADE,
  border: "#586e75",
  divider: "#17495a",
  backdrop: "rgba(0, 12, 16, 0.72)",
  text: "#eee8d5",
  bright: "#fdf6e3",
  textSecondary: "#93a1a1",
  onAccent: DARKEST_SHADE,
  accent: lightenAccent(rgb.yellow),
  link: lightenAccent(rgb.blue),
  success: lightenAccent(rgb.green),
  error: "#ff8a80",
} as const;

export const tones = {
  on: createTone(rgb.yellow, DARKEST_SHADE),
  off: createTone(rgb.base01, colors.bright),
  partial: createTone(rgb.orange, "#ffffff"),
  primary: createTone(rgb.blue, DARKEST_SHADE),
  success: createTone(rgb.green, DARKEST_SHADE),
  danger: createTone(rgb.red, "#ffffff"),
  surface: { face: colors.surface, pressed: colors.surfacePressed, edge: DARKEST_SHADE, text: colors.text },
  unavailable: {
    face: colors.surface,
    pressed: colors.surfacePressed,
    edge: DARKEST_SHADE,
    text: colors.textSecondary,
  },
} satisfies Record<string, ToneColors>;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 20, pill: 999 } as const;
export const sizes = {
  touchTarget: 48,
  keyEdge: 4,
  icon: 22,
  tabBar: 62,
  readableWidth: 600,
  gridWidth: 1080,
} as const;

/** Text follows the phone's font size up to this factor. */
export const MAXIMUM_FONT_SCALE = 2;
/** The limit for headers, footers, bars and toasts. */
export const MAXIMUM_BAR_FONT_SCALE = 1.25;
/** The largest size of a screen's title, which no text under it may outgrow. */
export const MAXIMUM_FONT_SIZE = 30;

export const fonts = { regular: "IBMPlexSansArabic_400Regular", bold: "IBMPlexSansArabic_600SemiBold" } as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 28 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 24 },
  smallLabel: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

/** In a right-to-left layout, iOS and Android swap `left` and `right` in Text, and browsers do not. */
export const rightToLeftText: TextStyle = {
  writingDirection: "rtl",
  textAlign: Platform.select({ web: "right", default: "left" }),
};
