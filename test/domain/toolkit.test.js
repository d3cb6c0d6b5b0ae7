import { getFieldError } from '../../src/domain/customTool';
import { removeFromToolkit, reorderBackpack, undoRemoval } from '../../src/domain/toolkit';
import { describeToolUses, listToolkitTools } from '../../src/domain/tools';
import {
  buildCustomTool,
  buildFullToolkit,
  buildToolkit,
  buildToolUse,
} from '../support/toolkitData';

describe('undoRemoval', () => {
  test('restores the index in each list', () => {
    const toolkit = buildToolkit({ toolIds: ['a', 'b', 'c'], backpackIds: ['b', 'a'] });

    expect(undoRemoval(removeFromToolkit(toolkit, 'b'), toolkit, 'b')).toEqual(toolkit);
  });

  test('does not duplicate a tool that was added again', () => {
    const toolkit = buildToolkit({ backpackIds: ['a', 'b'] });

    expect(undoRemoval(toolkit, toolkit, 'a')).toEqual(toolkit);
  });

  test('does not exceed the Backpack limit', () => {
    const toolkit = buildFullToolkit();

    const { backpackIds } = undoRemoval(toolkit, buildToolkit({ backpackIds: ['a'] }), 'a');

    expect(backpackIds).toEqual(toolkit.backpackIds);
  });
});

test('reorderBackpack keeps a stored id that the list did not show', () => {
  const toolkit = buildToolkit({ backpackIds: ['hidden', 'a', 'b'] });

  expect(reorderBackpack(toolkit, ['b', 'a']).backpackIds).toEqual(['b', 'a', 'hidden']);
});

describe('listToolkitTools', () => {
  test('lists a custom tool that the toolkit value lacks', () => {
    const tool = buildCustomTool();

    expect(listToolkitTools(buildToolkit(), new Map([[tool.id, tool]]))).toEqual([tool]);
  });

  test('skips an id that has no record', () => {
    expect(listToolkitTools(buildToolkit({ toolIds: ['missing'] }), new Map())).toEqual([]);
  });
});

test.each([
  ['title', 60],
  ['steps', 1000],
])('the %s field accepts 1 to %i characters', (name, maxLength) => {
  const texts = [' \n', 'a', 'a'.repeat(maxLength), 'a'.repeat(maxLength + 1)];

  expect(texts.map((text) => getFieldError(name, text) === null)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test.each([
  [[], 'Not tried yet'],
  [[0], 'Used once, today'],
  [[2, 20], 'Used 2 times, most recently on Friday 8 January'],
])('describeToolUses describes uses from %j days ago', (dayCounts, expectedText) => {
  const uses = dayCounts.map((daysAgo) => buildToolUse({ daysAgo }));

  expect(describeToolUses(uses, '2027-01-10')).toBe(expectedText);
});
