const light = {
  page: "#F5F6FF",
  pageWarm: "#F5F5E9",
  sheet: "#F7F6ED",
  surface: "#FFFFFF",
  insetFaint: "#F9FAFB",
  inset: "#F3F4F6",
  border: "#E5E7EB",
  /** The edge of a control that nothing else marks: an empty checkbox, a dashed slot. */
  borderStrong: "#858C99",

  text: "#111827",
  textMuted: "#4B5563",
  placeholder: "#6B7280",
  /** Titles, labels and prices. */
  heading: "#0F3D26",

  primary: "#0F3D26",
  onPrimary: "#FFFFFF",
  primarySoft: "#E6F4EA",
  accent: "#C4E84A",
  onAccent: "#0F3D26",
  /** Stars and drawings. Too pale for text, which takes `highlightText`. */
  highlight: "#D97706",
  highlightText: "#B45309",
  emergency: "#B91C1C",
  onEmergency: "#FFFFFF",

  /** Green in both themes: the fading header, tiles, the contact capsule. */
  hero: "#0F3D26",
  heroRaised: "#2C5540",
  onHero: "#FFFFFF",
  onHeroMuted: "#C9DCD0",

  warningFill: "#FEF3C7",
  warningBorder: "#FDE68A",
  warningText: "#92400E",
  dangerFill: "#FEF2F2",
  dangerBorder: "#FEE2E2",
  dangerText: "#B91C1C",
  successFill: "#ECFDF5",
  successBorder: "#A7F3D0",
  successText: "#065F46",

  tabBar: "#111111",
  tabIdle: "#27272A",
  onTabIdle: "#E4E4E7",
  tabActive: "#FFFFFF",
  onTabActive: "#111111",

  /** The same in both themes: a QR code, and the ground of a full-screen photo. */
  paper: "#FFFFFF",
  ink: "#0B0F0C",
  scrim: "rgba(4, 14, 9, 0.55)",
  shadow: "rgba(15, 61, 38, 0.06)",
  shadowStrong: "rgba(0, 0, 0, 0.25)",
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  ...light,
  page: "#07140D",
  pageWarm: "#0A150C",
  sheet: "#0C1C13",
  surface: "#11241A",
  insetFaint: "#152A1F",
  inset: "#1A3024",
  border: "#284233",
  borderStrong: "#6B8575",

  text: "#EEF4EF",
  textMuted: "#A9BCAF",
  placeholder: "#869C8E",
  heading: "#E6F4EA",

  primary: "#C4E84A",
  onPrimary: "#0B2416",
  primarySoft: "#1C3D2A",
  highlight: "#F5A524",
  highlightText: "#FBBF4D",
  emergency: "#C62828",

  hero: "#14472E",
  heroRaised: "#2B5C43",

  warningFill: "#33270B",
  warningBorder: "#5C4510",
  warningText: "#FCD677",
  dangerFill: "#361616",
  dangerBorder: "#5E2424",
  dangerText: "#FCA5A5",
  successFill: "#0E3323",
  successBorder: "#1B5E40",
  successText: "#8CE8BB",

  tabBar: "#020604",
  tabIdle: "#1A2B21",

  scrim: "rgba(0, 0, 0, 0.7)",
  shadow: "rgba(0, 0, 0, 0.25)",
  shadowStrong: "rgba(0, 0, 0, 0.5)",
};

export const palettes: Record<"light" | "dark", Palette> = { light, dark };

/** From `hero` to `page`, eased and by way of green: a straight blend has hard edges and turns grey. */
export const heroFades = {
  light: [
    light.hero,
    "#14432B",
    "#205439",
    "#356C4E",
    "#508769",
    "#70A489",
    "#94BEAA",
    "#B7D5CA",
    "#D7E7E5",
    "#EDF2F8",
    light.page,
  ],
  dark: [dark.hero, "#13422B", "#0F3523", "#0B2619", "#081911", dark.page],
} as const;

export const tones = {
  neutral: { fill: "inset", border: "border", text: "textMuted" },
  brand: { fill: "primarySoft", border: "primarySoft", text: "primary" },
  success: { fill: "successFill", border: "successBorder", text: "successText" },
  warning: { fill: "warningFill", border: "warningBorder", text: "warningText" },
  danger: { fill: "dangerFill", border: "dangerBorder", text: "dangerText" },
} as const satisfies Record<string, Record<"fill" | "border" | "text", ColorRole>>;

export type Tone = keyof typeof tones;

/** Each weight is a family of its own, so styles name one of these and never set `fontWeight`. */
export const typefaces = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  heavy: "Inter_800ExtraBold",
} as const;

export const typeScale = {
  display: { fontFamily: typefaces.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: typefaces.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: typefaces.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: typefaces.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: typefaces.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: typefaces.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: typefaces.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: typefaces.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typefaces.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: typefaces.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: typefaces.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  price: { fontFamily: typefaces.heavy, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
} as const;

export type TextVariant = keyof typeof typeScale;

/** How far text follows the phone's text size. */
export const textGrowth = { full: 2, slight: 1.3 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;
export const radius = { control: 12, tile: 16, row: 20, card: 24, sheet: 36, full: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;
export const FIELD_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 68;
