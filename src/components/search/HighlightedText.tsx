import {Text} from 'react-native';

import {splitMatches} from '@/models/search/highlight';

interface HighlightedTextProps {
  text: string;
  foldedWords: readonly string[];
}

/** Inline content for an AppText, from which it inherits its size. */
export function HighlightedText({text, foldedWords}: HighlightedTextProps) {
  if (foldedWords.length === 0) {
    return text;
  }
  return splitMatches(text, foldedWords).map((span, index) =>
    span.isMatch ? (
      <Text
        key={index}
        testID="search-match"
        className="bg-tint font-bold text-accent">
        {span.text}
      </Text>
    ) : (
      span.text
    ),
  );
}
