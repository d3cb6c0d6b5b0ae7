import { XPEDITIONS } from '../../src/data/content';
import { listInProgress, summarizeProgress } from '../../src/domain/xpeditionProgress';
import { buildProgress } from '../support/xpeditionData';

const XPEDITION = { itemIds: ['a', 'b', 'c'] };

describe('summarizeProgress', () => {
  test('rounds the percentage down', () => {
    const record = buildProgress({ doneItemIds: ['a', 'b'] });
    expect(summarizeProgress(XPEDITION, record).percent).toBe(66);
  });

  test('selects the first undone item as the next one', () => {
    const record = buildProgress({ doneItemIds: ['c', 'a'] });
    expect(summarizeProgress(XPEDITION, record).nextItemId).toBe('b');
  });

  test('does not count an item that a content update removed', () => {
    const record = buildProgress({ doneItemIds: ['a', 'removed'] });
    expect(summarizeProgress(XPEDITION, record)).toMatchObject({ doneItemIds: ['a'], percent: 33 });
  });

  test('is completed when a content update removed the only undone item', () => {
    const record = buildProgress({ doneItemIds: ['a', 'b'] });
    expect(summarizeProgress({ itemIds: ['a', 'b'] }, record).isCompleted).toBe(true);
  });

  test('keeps the done items when a content update inserted an item', () => {
    const record = buildProgress({ doneItemIds: ['b', 'c'] });
    expect(summarizeProgress({ itemIds: ['new', 'a', 'b', 'c'] }, record)).toMatchObject({
      doneItemIds: ['b', 'c'],
      percent: 50,
    });
  });

  test('stays completed when a content update added an item', () => {
    const completedAt = '2027-01-06T09:00:00.000Z';
    const record = buildProgress({ doneItemIds: ['a', 'b'], completedAt });
    expect(summarizeProgress(XPEDITION, record)).toMatchObject({
      isCompleted: true,
      nextItemId: 'c',
    });
  });
});

describe('listInProgress', () => {
  const [first, second] = XPEDITIONS;

  test('lists the most recently used Xpedition first', () => {
    const records = [
      buildProgress({ xpeditionId: first.id }),
      buildProgress({ xpeditionId: second.id, updatedAt: '2027-01-09T09:00:00.000Z' }),
    ];
    expect(listInProgress(records).map(({ xpedition }) => xpedition)).toEqual([second, first]);
  });

  test('omits a completed Xpedition', () => {
    const record = buildProgress({ xpeditionId: first.id, doneItemIds: first.itemIds });
    expect(listInProgress([record])).toEqual([]);
  });

  test('omits an Xpedition that a content update removed', () => {
    expect(listInProgress([buildProgress({ xpeditionId: 'removed' })])).toEqual([]);
  });
});
