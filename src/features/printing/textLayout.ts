import type {Size} from '@/models/geometry';
import {splitCharacters} from '@/models/splitCharacters';

export const LINE_SPACING = 1.25;

/** Lines that each fit a known width. Lengths are in points. */
export interface TextBlock {
  lines: string[];
  fontSize: number;
}

/** Upper bounds, in ems, of glyph widths in Arial Bold and its fallback fonts. The first match applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ ijlI.,'‘’/|]/, 0.28],
  [/[frt:;!()\-[\]›]/, 0.39],
  [/[acekszvxyJ\d“”–°]/, 0.56],
  [/[bdghnopquøłđß]/, 0.62],
  [/[A-LN-VX-Z!-$&-?^_]/, 0.78],
  [/\p{Cf}/u, 0],
  [/[а-език-ух-чьэяα-χ]/, 0.75],
  [
    /[ -~\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u,
    1.02,
  ],
  [/[А-ЕЗ-ЛН-УХ-ЧЬЭЯ\p{Script=Hebrew}\p{Script=Thai}]/u, 0.8],
  [/[\p{Script=Cyrillic}\p{Script=Greek}\p{P}]/u, 1.1],
];
const DEFAULT_GLYPH_WIDTH = 1.4;

const widthByCharacter = new Map<string, number>();

function measureCharacter(character: string): number {
  let width = widthByCharacter.get(character);
  if (width === undefined) {
    width = 0;
    // Expands ligatures, and measures an accented letter as its base letter.
    const glyphs = character
      .normalize('NFKD')
      .replace(/\p{Mn}/gu, '')
      .normalize('NFC');
    for (const glyph of glyphs) {
      const match = GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph));
      width += match?.[1] ?? DEFAULT_GLYPH_WIDTH;
    }
    widthByCharacter.set(character, width);
  }
  return width;
}

function measureEms(text: string): number {
  return splitCharacters(text).reduce(
    (width, character) => width + measureCharacter(character),
    0,
  );
}

/** Breaks at spaces, and inside a word only if the word is wider than `maxEms`. */
function wrapParagraph(paragraph: string, maxEms: number): string[] {
  const segments = paragraph
    .split(/( )/)
    .flatMap(word =>
      measureEms(word) > maxEms ? splitCharacters(word) : [word],
    );
  const lines = [];
  let line = '';
  let lineEms = 0;
  for (const segment of segments) {
    const segmentEms = measureEms(segment);
    if (segment !== ' ' && lineEms + segmentEms > maxEms) {
      lines.push(line.trim());
      line = '';
      lineEms = 0;
    }
    line += segment;
    lineEms += segmentEms;
  }
  return [...lines, line.trim()];
}

/**
 * Wraps `text` by estimated widths, keeping its line breaks but no blank lines.
 * The renderer never wraps, so the block's height is known before it is drawn.
 */
export function wrapText(
  text: string,
  width: number,
  fontSize: number,
): TextBlock {
  const lines = text
    .split(/[\r\n]/)
    .map(paragraph => paragraph.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .flatMap(paragraph => wrapParagraph(paragraph, width / fontSize));
  return {lines: lines.filter(Boolean), fontSize};
}

export function getBlockHeight({lines, fontSize}: TextBlock): number {
  return lines.length * fontSize * LINE_SPACING;
}

export function countFittingLines(height: number, fontSize: number): number {
  return Math.floor(height / (fontSize * LINE_SPACING));
}

/** Wraps `text` at the largest font size that fits `box`. At `minFontSize` the rest becomes an ellipsis. */
export function fitText(
  text: string,
  box: Size,
  maxFontSize: number,
  minFontSize: number,
): TextBlock {
  for (let fontSize = maxFontSize; fontSize >= minFontSize; fontSize -= 1) {
    const block = wrapText(text, box.width, fontSize);
    if (getBlockHeight(block) <= box.height) {
      return block;
    }
  }
  const width = box.width - measureEms('…') * minFontSize;
  const lines = wrapText(text, width, minFontSize).lines.slice(
    0,
    countFittingLines(box.height, minFontSize),
  );
  return {
    lines: [...lines.slice(0, -1), `${lines.at(-1)}…`],
    fontSize: minFontSize,
  };
}
