import {foldText} from '../foldText';
import {createExcerpt} from './highlight';
import type {ObjectResult} from './results';
import {createLabelKey, listLabelKeys, listWords} from './searchText';

/** Fields that a result shows only when the query needs them to match. */
const EXCERPT_FIELDS = ['model', 'purpose', 'locationNote'] as const;

export type ExcerptField = (typeof EXCERPT_FIELDS)[number];

/** Which words of a query to highlight in each part of a result. */
export interface MatchExplanation {
  nameWords: string[];
  isLabelMatched: boolean;
  excerpts: {field: ExcerptField; text: string; words: string[]}[];
  zoneWords: string[];
}

function listContainedWords(text: string | null, words: readonly string[]) {
  const foldedText = foldText(text ?? '');
  return words.filter(word => foldedText.includes(word));
}

/** `object` must be a result of `foldedQuery`. */
export function explainMatch(
  object: ObjectResult['object'],
  foldedQuery: string,
): MatchExplanation {
  const queryWords = listWords(foldedQuery);
  const nameWords = listContainedWords(object.name, queryWords);
  const labelKeys = listLabelKeys(foldText(object.physicalLabel ?? ''));
  if (labelKeys.includes(createLabelKey(foldedQuery))) {
    return {nameWords: [], isLabelMatched: true, excerpts: [], zoneWords: []};
  }

  const labelWords = listContainedWords(object.physicalLabel, queryWords);
  let remainingWords = queryWords.filter(
    word => !nameWords.includes(word) && !labelWords.includes(word),
  );
  const excerpts = [];
  for (const field of EXCERPT_FIELDS) {
    const words = listContainedWords(object[field], remainingWords);
    if (words.length > 0) {
      const text = createExcerpt(object[field] ?? '', words);
      excerpts.push({field, text, words});
      remainingWords = remainingWords.filter(word => !words.includes(word));
    }
  }
  return {
    nameWords,
    isLabelMatched: labelWords.length > 0,
    excerpts,
    zoneWords: remainingWords,
  };
}
