import { CONTENT_ITEMS, XPEDITIONS } from '../../src/data/content';
import { createContentIndex, searchContent } from '../../src/domain/contentSearch';
import { detectCrisis } from '../../src/domain/crisis';

const CONTENT_INDEX = createContentIndex();

function searchIds(query, topic = null) {
  return searchContent(CONTENT_INDEX, query, topic).map((item) => item.id);
}

test('finds every bundled item and Xpedition by its title', () => {
  const items = [...CONTENT_ITEMS, ...XPEDITIONS];
  expect(items.filter(({ id, title }) => !searchIds(title).includes(id))).toEqual([]);
});

test('finds a word that occurs only in the body of a skill', () => {
  expect(searchIds('ADRENALINE toast')).toContain('skill-body-alarm');
});

test('finds a word that occurs only in the steps of a tool', () => {
  expect(searchIds('chipped mug')).toContain('tool-five-senses');
});

test('ranks title matches before other matches', () => {
  const results = searchContent(CONTENT_INDEX, 'worry', null);
  const isTitleMatch = results.map(({ title }) => /worry/i.test(title));
  expect(isTitleMatch.lastIndexOf(true) + 1).toBe(isTitleMatch.indexOf(false));
});

test('omits the matches of other topics', () => {
  expect(searchIds('worry window', 'anger')).not.toContain('skill-worry-window');
});

test('no title counts as a crisis query, which would hide its item from the search', () => {
  const titles = [...XPEDITIONS, ...CONTENT_ITEMS].map(({ title }) => title);
  expect(titles.filter(detectCrisis)).toEqual([]);
});
