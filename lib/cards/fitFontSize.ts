/** Upper bounds of glyph widths in Barlow Condensed Bold, in em. */
const GLYPH_WIDTHS: readonly [RegExp, number][] = [
  [/\p{M}/u, 0],
  [/[ .,'’Iijlı]/, 0.23],
  [/[-()!1frt]/, 0.34],
  [/[mwMWæÆ&#@%]/, 0.77],
  [/[A-Z4]/, 0.52],
  [/[\u0020-\u024F–·]/, 0.47],
];
/** Emoji and other scripts come from a system font. */
const FALLBACK_GLYPH_WIDTH = 1.3;

function estimateWidthEm(text: string): number {
  return [...text.normalize('NFD')].reduce((width, character) => {
    const entry = GLYPH_WIDTHS.find(([pattern]) => pattern.test(character));
    return width + (entry?.[1] ?? FALLBACK_GLYPH_WIDTH);
  }, 0);
}

/**
 * The largest size up to `maxFontSize` at which condensed `text` fits `width` on one line.
 * `adjustsFontSizeToFit` differs by platform, and a card must look the same from every phone.
 */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, width / estimateWidthEm(text));
}
