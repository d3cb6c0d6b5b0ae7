// Chinese and Japanese have no spaces between words, so each of their characters counts as one.
const WORD_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|[^\s\u3040-\u30ff\u3400-\u9fff]+/g;

export function countWords(text) {
  return text.match(WORD_PATTERN)?.length ?? 0;
}

/**
 * Inserts `starter`, without its ellipsis, at `caretIndex`. Returns the new `text` and the
 * `caretIndex` after the insertion.
 */
export function insertStarter(text, caretIndex, starter) {
  const textBefore = text.slice(0, caretIndex);
  const separator = /\S/.test(textBefore.slice(-1)) ? ' ' : '';
  const prefix = `${textBefore}${separator}${starter.replace(/…$/, '')} `;
  return { text: prefix + text.slice(caretIndex), caretIndex: prefix.length };
}
