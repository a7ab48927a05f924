import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const VARIANTS = {
  display: { sizeClass: "text-display tracking-[-0.5px]", weight: "bold" },
  title: { sizeClass: "text-title tracking-[-0.25px]", weight: "bold" },
  heading: { sizeClass: "text-heading", weight: "semibold" },
  body: { sizeClass: "text-body", weight: "regular" },
  label: { sizeClass: "text-label", weight: "medium" },
  caption: { sizeClass: "text-caption", weight: "regular" },
  micro: { sizeClass: "text-micro", weight: "medium" },
} as const;

const WEIGHT_CLASSES = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

const TONE_CLASSES = {
  text: "text-text",
  muted: "text-muted",
  accentText: "text-accentText",
  onAccent: "text-onAccent",
  success: "text-success",
  danger: "text-danger",
  inverse: "text-inverse",
};

const CONSTRAINED_FONT_SCALE = 1.25;

/** Android scales `lineHeight` past `maxFontSizeMultiplier`, so constrained text uses the font's. */
const FONT_LINE_HEIGHT = { lineHeight: undefined, includeFontPadding: false };

export type TextTone = keyof typeof TONE_CLASSES;

type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: TextTone;
  /** Limits system text scaling, for text in a ring, a seven-column row or a tab. */
  isConstrained?: boolean;
};

export function Text({
  variant = "body",
  weight = VARIANTS[variant].weight,
  tone = "text",
  isConstrained = variant === "display",
  className = "",
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={isConstrained ? CONSTRAINED_FONT_SCALE : undefined}
      style={[isConstrained && FONT_LINE_HEIGHT, style]}
      {...props}
    />
  );
}
