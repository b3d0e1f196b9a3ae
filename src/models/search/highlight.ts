import {foldCharacters} from '../foldText';
import {splitCharacters} from '../splitCharacters';
import {markWordStarts, WORD_START} from './searchText';

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

const EXCERPT_LEAD_LENGTH = 24;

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

/** Returns `text` on one line, starting at most a few words before its first match. */
export function createExcerpt(
  text: string,
  foldedWords: readonly string[],
): string {
  const line = text.replace(/\s+/g, ' ');
  const [firstSpan] = splitMatches(line, foldedWords);
  const lead = firstSpan?.isMatch === false ? firstSpan.text : '';
  const leadCharacters = splitCharacters(lead);
  if (leadCharacters.length <= EXCERPT_LEAD_LENGTH) {
    return line;
  }
  const shortLead = leadCharacters.slice(-EXCERPT_LEAD_LENGTH).join('');
  return `…${shortLead.replace(/^\S* /, '')}${line.slice(lead.length)}`;
}
