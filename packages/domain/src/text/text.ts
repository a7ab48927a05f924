/** The digit zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai, Tibetan and Myanmar. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040];

const ASCII_SEPARATORS: Record<string, string> = { "٫": ".", "٬": ",", "。": "." };

function toAsciiCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero ? String(codePoint - zero) : (ASCII_SEPARATORS[character] ?? character);
}

/** Converts the digits and number separators of other keypads, full-width included, to ASCII. */
export function normalizeDigits(text: string): string {
  return Array.from(text.normalize("NFKC"), toAsciiCharacter).join("");
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Orders by code unit, which is chronological for dates, times and timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
