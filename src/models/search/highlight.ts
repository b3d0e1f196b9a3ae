import {foldCharacters} from '../foldText';
import {splitCharacters} from '../splitCharacters';
import {markWordStarts, WORD_START} from './searchText';

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** Characters kept on each side of the match in an excerpt. */
const EXCERPT_CONTEXT_LENGTH = 32;

function listOccurrences(text: string, substring: string): number[] {
  const indexes = [];
  let index = text.indexOf(substring);
  while (index >= 0) {
    indexes.push(index);
    index = text.indexOf(substring, index + 1);
  }
  return indexes;
}

/** Lists every occurrence that starts a word, or else only the first occurrence. */
function listMatchIndexes(markedText: string, markedWord: string): number[] {
  const prefixIndexes = listOccurrences(markedText, WORD_START + markedWord);
  return prefixIndexes.length > 0
    ? prefixIndexes.map(index => index + WORD_START.length)
    : listOccurrences(markedText, markedWord).slice(0, 1);
}

/** Splits unfolded `text` into the spans that `foldedWords` match and those between. */
export function splitMatches(
  text: string,
  foldedWords: readonly string[],
): TextSpan[] {
  // Folding changes lengths, so each character records its range in the folded text.
  let markedText = WORD_START;
  const characters = splitCharacters(text).map(source => {
    const start = markedText.length;
    markedText += markWordStarts(foldCharacters(source));
    return {source, start, end: markedText.length};
  });

  const matchMask = new Uint8Array(markedText.length);
  for (const markedWord of foldedWords.map(markWordStarts)) {
    for (const index of listMatchIndexes(markedText, markedWord)) {
      matchMask.fill(1, index, index + markedWord.length);
    }
  }

  const spans: TextSpan[] = [];
  for (const {source, start, end} of characters) {
    const isMatch = matchMask.subarray(start, end).includes(1);
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === isMatch) {
      lastSpan.text += source;
    } else {
      spans.push({text: source, isMatch});
    }
  }
  return spans;
}

function keepLastWords(text: string): string {
  const suffix = splitCharacters(text).slice(-EXCERPT_CONTEXT_LENGTH).join('');
  return suffix === text ? text : `…${suffix.replace(/^\S* /, '')}`;
}

function keepFirstWords(text: string): string {
  const prefix = splitCharacters(text)
    .slice(0, EXCERPT_CONTEXT_LENGTH)
    .join('');
  return prefix === text ? text : `${prefix.replace(/ \S*$/, '')}…`;
}

/** Returns the first match in `text` with a few words on each side, on one line. */
export function createExcerpt(
  text: string,
  foldedWords: readonly string[],
): string {
  const spans = splitMatches(text.replace(/\s+/g, ' '), foldedWords);
  const matchIndex = spans.findIndex(span => span.isMatch);
  const texts = spans.map(span => span.text);
  return [
    keepLastWords(texts.slice(0, matchIndex).join('')),
    texts[matchIndex],
    keepFirstWords(texts.slice(matchIndex + 1).join('')),
  ].join('');
}
