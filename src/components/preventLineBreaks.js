const NO_BREAK_SPACE = '\u00A0';

/** Returns `text` with no-break spaces, so that a phrase such as "9:41 am" wraps as one unit. */
export function preventLineBreaks(text) {
  return text.replace(/ /g, NO_BREAK_SPACE);
}
