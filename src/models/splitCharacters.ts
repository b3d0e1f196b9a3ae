/** A flag, or a code point with its combining marks, skin tone and joined emoji. */
const CHARACTER =
  /\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic})*/gu;

/** Splits `text` into the characters that a reader sees. Hermes has no Intl.Segmenter. */
export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}
