import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, Text as NativeText } from "react-native";
import { directionOf } from "@/src/i18n/createI18n";
import { FONTS } from "@/src/theme/fonts";
import { usePalette } from "@/src/theme/usePalette";

// These scripts stack marks above and below the line, and letter spacing pulls them apart.
const LINE_HEIGHTS = { my: 1.9, th: 1.6, hi: 1.6, ar: 1.6 };
const LARGEST_SCALE = 1.6;

/** `tone` names a palette colour. */
export function Text({ kind = "body", tone, centred, grow, style, ...props }) {
  const palette = usePalette();
  const { language } = useTranslation().i18n;
  const tall = LINE_HEIGHTS[language];
  const isNumber = styles[kind].fontFamily === FONTS.mono;
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE}
      style={[
        styles[kind],
        { color: palette[tone ?? TONES[kind] ?? "ink"] },
        tall && !isNumber && { lineHeight: Math.round(styles[kind].fontSize * tall), letterSpacing: 0 },
        directionOf(language) === "rtl" && [styles.fromTheRight, { writingDirection: isNumber ? "ltr" : "auto" }],
        centred && styles.centred,
        grow && styles.grow,
        styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const TONES = { small: "secondary", overline: "muted" };

const styles = StyleSheet.create({
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 12.5, lineHeight: 17 },
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: FONTS.bold, fontSize: 10.5, lineHeight: 14, letterSpacing: 1.2, textTransform: "uppercase" },
  mono: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 19 },
  monoSmall: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 },
  figure: { fontFamily: FONTS.mono, fontSize: 22, lineHeight: 28 },
  centred: { textAlign: "center" },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  // A phone mirrors "left" inside a right-to-left view. A browser does not.
  fromTheRight: { textAlign: Platform.select({ web: "right", default: "left" }) },
});
