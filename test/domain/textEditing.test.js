import { countWords, insertStarter } from '../../src/domain/textEditing';

test.each([
  ['', 0],
  [' \n ', 0],
  ['don’t  split\nhyphen-ated words', 4],
  ['今日は good', 4],
])('countWords(%j) is %i', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

test.each([
  ['', 0, 'Today ', 6],
  ['End.', 4, 'End. Today ', 11],
  ['End.\n', 5, 'End.\nToday ', 11],
  ['A. B.', 3, 'A. Today B.', 9],
])('insertStarter into %j at %i gives %j', (text, caretIndex, expectedText, expectedIndex) => {
  expect(insertStarter(text, caretIndex, 'Today…')).toEqual({
    text: expectedText,
    caretIndex: expectedIndex,
  });
});
