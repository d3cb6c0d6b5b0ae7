// Characters that Unicode decomposition does not reduce to what a keyboard types by default.
const REPLACEMENTS = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors.
// The vowel signs of Indic scripts and Thai are letters of the word, so they stay.
const IGNORED_MARKS = '\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u0655\u0670\ufe0e\ufe0f';
const FOLDABLE_PATTERN = new RegExp(`[${IGNORED_MARKS}${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in the form that search compares: no case, accents or curly quotes. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDABLE_PATTERN, (character) => REPLACEMENTS[character] ?? '');
}

/** Returns the distinct folded words of `query`. They are plain text, never patterns. */
export function parseQuery(query) {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}

/** Returns whether `foldedText` contains all `terms`, in any order. True for no terms. */
export function matchesTerms(foldedText, terms) {
  return terms.every((term) => foldedText.includes(term));
}
