import * as fc from 'fast-check';

import { findPassage, slicePassage, splitByMatches } from '../../src/domain/textHighlight';
import { foldText, matchesTerms, parseQuery } from '../../src/domain/textSearch';

const matchesQuery = (text, query) => matchesTerms(foldText(text), parseQuery(query));

function getHighlights(text, query) {
  return splitByMatches(text, parseQuery(query))
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

describe('matching', () => {
  test.each([
    ['Café au lait', 'CAFE'],
    ['cafe', 'cafe\u0301'],
    ['I couldn’t “relax”', 'couldn\'t "relax"'],
    ["I couldn't", 'couldn’t'],
    ['the bus was late', '  late   bus '],
    ['Straße in Łódź', 'strasse lodz'],
    ['İstanbul', 'istanbul'],
    ['ΚΌΣΜΟΣ', 'κοσμος'],
    ['Всё хорошо', 'все'],
    ['今日は学校に行った', '学校'],
    ['한국어', '하'],
    ['مَدْرَسَة', 'مدرسة'],
    ['a (b) * c\\d', '( * \\'],
    ['love ❤ it', '❤️'],
  ])('%s matches %s', (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  test.each([
    ['the bus was late', 'bus train'],
    ['anything', '.*'],
    ['काम', 'कम'],
  ])('%s does not match %s', (text, query) => {
    expect(matchesQuery(text, query)).toBe(false);
  });
});

describe('passages', () => {
  test('a passage starts at a word just before a distant match', () => {
    const text = `${'Straße… '.repeat(500)}and then a quiet café.`;
    expect(findPassage(text, ['cafe'])).toBe('…and then a quiet café.');
  });

  test('a passage holds the match after any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), (prefix) => {
        expect(findPassage(`${prefix}Zebra`, ['zebra'])).toContain('Zebra');
      }),
      { seed: 1 },
    );
  });

  test('there is no passage without a match', () => {
    expect(findPassage('A walk', ['bus'])).toBeNull();
  });

  test('a passage is one line', () => {
    expect(slicePassage('\n\n One\n\ntwo ')).toBe('One two');
  });

  test('a passage does not end inside an emoji', () => {
    expect(slicePassage(`a${'😀'.repeat(200)}`)).toBe(`a${'😀'.repeat(59)}`);
  });
});

describe('highlights', () => {
  test('cover the original characters where folding changes the length', () => {
    expect(getHighlights('Große… cafe\u0301 😀!', 'gross cafe 😀')).toEqual([
      'Groß',
      'cafe\u0301',
      '😀',
    ]);
  });

  test('merge overlapping terms', () => {
    expect(getHighlights('a rereading', 'rere read')).toEqual(['reread']);
  });

  test('never change the text', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, anyText, (text, query) => {
        const segments = splitByMatches(text + query, parseQuery(query));
        expect(segments.map((segment) => segment.text).join('')).toBe(text + query);
      }),
      { seed: 1 },
    );
  });
});
