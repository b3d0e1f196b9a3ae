/** Marks the start of a word. Folded text never contains it. */
export const WORD_START = '\t';

const WORD_SEPARATORS = /[\s\p{P}\p{S}]/gu;
/** Text up to a word start or a number, with that number's first digit: `b1` of `b12`. */
const TEXT_TERMS = /[^\d\s]+(?:\t?\d)?/g;
const LABEL_SEPARATORS = /[ \-/\\.,:;+&#|()]+/g;
const LABEL_LIST_SEPARATORS = /[/,;+&]/;

/** Lists the distinct parts of `text` between whitespace. */
export function listWords(text: string): string[] {
  return [...new Set(text.match(/\S+/g))];
}

/**
 * Inserts `WORD_START` after every separator. One text contains another exactly
 * when their marked forms do, so a word prefix is found as a plain substring.
 */
export function markWordStarts(foldedText: string): string {
  return foldedText.replace(WORD_SEPARATORS, `$&${WORD_START}`);
}

/**
 * Lists the distinct index terms of marked text. A number becomes its overlapping
 * digit pairs, so numbered labels and models cannot grow the vocabulary. If one
 * text contains another, each term of the shorter is within a term of the longer.
 */
export function listTextTerms(markedText: string): string[] {
  const terms = new Set(markedText.match(TEXT_TERMS));
  for (const digits of markedText.match(/\d+/g) ?? []) {
    const pairCount = Math.max(1, digits.length - 1);
    for (let index = 0; index < pairCount; index += 1) {
      terms.add(digits.slice(index, index + 2));
    }
  }
  return [...terms];
}

function isDigit(character: string): boolean {
  return /\p{Nd}/u.test(character);
}

/** Removes spaces and separators, except between digits: `b-12` is `b12`, and `1-3` is `1/3`. */
export function createLabelKey(foldedLabel: string): string {
  return foldedLabel.replace(LABEL_SEPARATORS, (separator, index: number) =>
    isDigit(foldedLabel.charAt(index - 1)) &&
    isDigit(foldedLabel.charAt(index + separator.length))
      ? '/'
      : '',
  );
}

/** Lists the keys of a whole label and of its parts: `b-5/b-7` includes `b7` and `7`. */
export function listLabelKeys(foldedLabel: string): string[] {
  const parts = [
    foldedLabel,
    ...foldedLabel.split(LABEL_LIST_SEPARATORS),
    ...foldedLabel.split(LABEL_SEPARATORS),
  ];
  return [...new Set(parts.map(createLabelKey))].filter(Boolean);
}
