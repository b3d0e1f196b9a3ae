/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ŧ: 't',
  ς: 'σ',
  ґ: 'г',
  '\u0671': '\u0627', // Alef wasla
  '\u0649': '\u064a', // Alef maksura
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
  '‘': "'",
  '’': "'",
  '‚': "'",
  '‹': "'",
  '›': "'",
  ʼ: "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '‐': '-',
  '‒': '-',
  '–': '-',
  '—': '-',
  '―': '-',
  '−': '-',
  '⁄': '/',
};
const REPLACEABLE = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Accents, vowel points, invisible formatting and the Arabic tatweel. The marks
 * of the Brahmic scripts (Devanagari to Myanmar, and Khmer) are letters, so they stay.
 */
const IGNORED_CHARACTERS =
  /(?![\u0900-\u109f]|[\u1780-\u17ff])[\p{Mn}\p{Me}\p{Cf}\u0640\0]/gu;

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** As `foldText`, but keeps whitespace, so the parts of a text can be folded separately. */
export function foldCharacters(text: string): string {
  if (PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACEABLE, character => REPLACEMENTS[character] ?? character)
    .replace(KATAKANA, character =>
      String.fromCharCode(
        character.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    );
}

/** Removes differences of case, accent, typographic punctuation and spacing. */
export function foldText(text: string): string {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}
