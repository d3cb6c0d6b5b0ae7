/*
 * Pattern notation. A pattern matches whole words of a normalized message (see normalize.js).
 *
 *   (a|b c)   "a" or "b c"
 *   [a|b c]   the same, or nothing; another word must follow
 *   kill*     any word that starts with "kill"
 *   pills?    "pill" or "pills"
 *   ...       up to four words of the same sentence
 *   .         the start or end of a sentence
 *   ,         a pause; pauses between the words of a pattern are also allowed
 *   {name}    any entry of that list in wordLists.js; an entry may name another list
 *
 * The notation has no unbounded repetition of words, so matching is linear in message length.
 */
import { WORD_LISTS } from './wordLists';

const MAX_GAP_WORD_COUNT = 4;

// A character class, because an optional group such as ' (?:, )?' makes V8 compile 8 times slower.
const WORD_SEPARATOR = '[ ,]+';

const REGEX_BY_SYMBOL = {
  '... ': `(?:\\w+${WORD_SEPARATOR}){0,${MAX_GAP_WORD_COUNT}}`,
  ' ': WORD_SEPARATOR,
  '.': '\\.',
  '*': '\\w*',
  '(': '(?:',
  '[': '(?:(?:',
  '] ': `)${WORD_SEPARATOR})?`,
};
const SYMBOL = /\.\.\. |\] |[ .*([]/g;

function expandWordLists(pattern) {
  return pattern.replace(
    /\{(\w+)\}/g,
    (_, name) => `(${WORD_LISTS[name].map(expandWordLists).join('|')})`,
  );
}

function convertToRegexSource(pattern) {
  return expandWordLists(pattern).replace(SYMBOL, (symbol) => REGEX_BY_SYMBOL[symbol]);
}

/** Returns one RegExp that matches any of `patterns`, an array of `[pattern, example?]` entries. */
export function compilePatterns(patterns, flags = '') {
  const sources = patterns.map(([pattern]) => convertToRegexSource(pattern));
  return new RegExp(` (?:${sources.join('|')})(?= )`, flags);
}
