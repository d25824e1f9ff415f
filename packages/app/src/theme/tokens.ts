import type { TextStyle } from "react-native";

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, big: 32, huge: 40 };
export type Space = keyof typeof space;

export const radius = { button: 8, card: 10, floating: 12, sheet: 16, round: 999 };

/** The least size of anything that is tapped, and the size for gloves in a live hunt. */
export const target = { normal: 48, glove: 56 };

export const width = { wideFrom: 900, rail: 96, panel: 380, content: 720, dialog: 480 };

export const typeScale = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

/** How many times text may grow with the user's text size. Large type grows less, as on Android. */
export const textLimit = { page: 2, title: 1.6, display: 1.3, overMap: 1.5, strip: 1.3 };

/** For whatever floats over a map or a page. */
export const lifted = { boxShadow: "0 2px 8px rgba(0, 0, 0, 0.22)" };
export const pressedLook = { opacity: 0.65 };
export const disabledLook = { opacity: 0.45 };
