import { FILLER_WORDS, MASKABLE_WORDS, PHRASE_SPELLINGS, WORD_SPELLINGS } from './spellings';

const LETTER_BY_SYMBOL = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', '!': 'i', '@': 'a', $: 's' };
const MAX_MASKED_WORD_LENGTH = 12;

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]/g;
const APOSTROPHES = /['`\u2018\u2019\u02bc]/g;
const SPACED_LETTERS = /\b[a-z](?:[ ./_-][a-z]\b){2,}/g;
const WORD_WITH_SYMBOLS = /[a-z0-9@$*#]+(?:![a-z0-9@$*#]+)*/g;
const REPEATED_LETTER = /([a-z])\1{2,}/g;
// Commas, ellipses, dashes and emoji, with a hesitant "like" after them.
const PAUSE = /(?:\.{2,}|[,\u2013\u2014\u2600-\u27bf\ud800-\udfff]+| - )(?: like\b)?/g;
const REPEATED_PUNCTUATION = /( [.,])(?:\1)+/g;
const SENTENCE_END = /[.!?;\n]+/g;

// NFKD also maps full-width and styled letters to ASCII, and the ellipsis character to "...".
function foldCharacters(text) {
  return text
    .replace(/\u00b4/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(APOSTROPHES, '');
}

// "s u i c i d e" becomes "suicide". The pronoun in "i c u t" stays a separate word.
function joinSpacedLetters(letters) {
  return letters.replace(/[^a-z]/g, '').replace(/^i/, 'i ');
}

function matchesMask(mask, word) {
  return (
    mask.length === word.length &&
    [...mask].every((character, index) => '*#'.includes(character) || character === word[index])
  );
}

// "k1ll" and "k*ll" become "kill". A word that is not in MASKABLE_WORDS is returned unchanged.
function unmaskWord(word) {
  if (word.length > MAX_MASKED_WORD_LENGTH || !/[^a-z]/.test(word) || /^[*#]/.test(word)) {
    return word;
  }
  const mask = word.replace(/[01345!@$]/g, (symbol) => LETTER_BY_SYMBOL[symbol]);
  return MASKABLE_WORDS.find((candidate) => matchesMask(mask, candidate)) ?? word;
}

function splitWords(text) {
  return (
    text
      .replace(PAUSE, ' , ')
      .replace(SENTENCE_END, ' . ')
      .match(/[a-z0-9]+|[.,]/g) ?? []
  );
}

// Returns each spelling of `word` with two adjacent letters swapped, except the first letter.
function getTranspositions(word) {
  return [...word.slice(2)].map(
    (letter, index) => word.slice(0, index + 1) + letter + word[index + 1] + word.slice(index + 3),
  );
}

const SPELLING_BY_VARIANT = new Map([
  ...MASKABLE_WORDS.flatMap((word) => getTranspositions(word).map((typo) => [typo, word])),
  ...Object.entries(WORD_SPELLINGS),
]);

function respellWord(word) {
  return SPELLING_BY_VARIANT.get(word) ?? word;
}

function respellPhrases(message) {
  return PHRASE_SPELLINGS.reduce(
    (result, [variants, spelling]) => result.replace(variants, spelling),
    message,
  );
}

/**
 * Returns `text` as lower-case words in standard spelling, without filler words, separated by
 * single spaces, with "." around each sentence and "," for each pause. "I rly wanna d!e" gives
 * " . i want to die . ".
 */
export function normalizeMessage(text) {
  const unmaskedText = foldCharacters(text)
    .replace(SPACED_LETTERS, joinSpacedLetters)
    .replace(REPEATED_LETTER, '$1')
    .replace(WORD_WITH_SYMBOLS, unmaskWord);
  const words = splitWords(unmaskedText)
    .filter((word) => !FILLER_WORDS.includes(word))
    .map(respellWord);
  return respellPhrases(` . ${words.join(' ')} . `).replace(REPEATED_PUNCTUATION, '$1');
}

/** Returns the sentences of the normalized `message`, each with "." at both ends. */
export function splitSentences(message) {
  return message
    .split(' . ')
    .filter(Boolean)
    .map((sentence) => ` . ${sentence} . `);
}
