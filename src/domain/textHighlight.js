import { foldText } from './textSearch';

const PASSAGE_LENGTH = 120;
// Short enough that the match stays within the two visible lines of a row on a small phone.
const MAX_LEADING_LENGTH = 18;

/** Returns `index`, moved back by one when it would split a surrogate pair. */
function alignToCodePoint(text, index) {
  return text.codePointAt(index - 1) > 0xffff ? index - 1 : index;
}

/**
 * Returns the index in `text`, to within one, of the character that folds to the offset
 * `foldedIndex`. Each step folds half of the remaining range, so the total cost is linear.
 */
function findSourceIndex(text, foldedIndex) {
  // Folding keeps the length of most text.
  if (foldText(text.slice(0, foldedIndex)).length === foldedIndex) return foldedIndex;
  let startIndex = 0;
  let endIndex = text.length;
  let foldedOffset = foldedIndex;
  while (endIndex - startIndex > 2) {
    const middleIndex = alignToCodePoint(text, Math.ceil((startIndex + endIndex) / 2));
    const foldedLength = foldText(text.slice(startIndex, middleIndex)).length;
    if (foldedLength > foldedOffset) {
      endIndex = middleIndex;
    } else {
      startIndex = middleIndex;
      foldedOffset -= foldedLength;
    }
  }
  return startIndex;
}

/** Returns one line of at most `PASSAGE_LENGTH` characters of `text`, from `startIndex`. */
export function slicePassage(text, startIndex = 0) {
  const remainder = text.slice(alignToCodePoint(text, startIndex)).trimStart();
  const passage = remainder.slice(0, alignToCodePoint(remainder, PASSAGE_LENGTH));
  return passage.replace(/\s+/g, ' ').trimEnd();
}

/**
 * Returns a short passage of `text` that starts just before the first of `terms` that occurs in it,
 * or null when none does. Longer terms come first, since they are the more distinctive.
 */
export function findPassage(text, terms) {
  const foldedText = foldText(text);
  const foldedIndex = [...terms]
    .sort((first, second) => second.length - first.length)
    .map((term) => foldedText.indexOf(term))
    .find((index) => index >= 0);
  if (foldedIndex === undefined) return null;
  const matchIndex = findSourceIndex(text, foldedIndex);
  if (matchIndex <= MAX_LEADING_LENGTH) return slicePassage(text);
  const earliestIndex = matchIndex - MAX_LEADING_LENGTH;
  const partialWordLength = text.slice(earliestIndex, matchIndex).search(/\s/) + 1;
  return `…${slicePassage(text, earliestIndex + partialWordLength)}`;
}

/** Returns one boolean for each offset of `foldedText`: whether it lies within one of `terms`. */
function markMatches(foldedText, terms) {
  const marks = new Array(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      marks.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + 1);
    }
  }
  return marks;
}

// On Android each `normalize` call crosses into Java, and a passage repeats few characters.
const foldedCharacterCache = new Map();

function foldCharacter(character) {
  if (!foldedCharacterCache.has(character)) {
    foldedCharacterCache.set(character, foldText(character));
  }
  return foldedCharacterCache.get(character);
}

/** Splits the short `text` into `{ text, isMatch }` segments that join to `text` again. */
export function splitByMatches(text, terms) {
  const characters = Array.from(text);
  const foldedCharacters = characters.map(foldCharacter);
  const marks = markMatches(foldedCharacters.join(''), terms);
  const segments = [];
  let foldedIndex = 0;
  characters.forEach((character, index) => {
    const previousSegment = segments[segments.length - 1];
    const foldedLength = foldedCharacters[index].length;
    // A combining accent folds to nothing, and stays in the segment of its letter.
    const isMatch =
      foldedLength === 0
        ? Boolean(previousSegment?.isMatch)
        : marks.slice(foldedIndex, foldedIndex + foldedLength).includes(true);
    foldedIndex += foldedLength;
    if (previousSegment?.isMatch === isMatch) previousSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
