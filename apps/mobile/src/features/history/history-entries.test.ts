import { describe, expect, it } from 'vitest';

import { countDaysAgo, listHistoryEntries } from './history-entries';

describe('listHistoryEntries', () => {
  it('starts a card under a heading for each local day', () => {
    const entries = listHistoryEntries([
      { id: 'c', createdAt: new Date(2027, 0, 11, 9).getTime() },
      { id: 'b', createdAt: new Date(2027, 0, 11, 0, 1).getTime() },
      { id: 'a', createdAt: new Date(2027, 0, 10, 23, 59).getTime() },
    ]);

    expect(entries).toMatchObject([
      { type: 'heading' },
      { key: 'c', isFirst: true, isLast: false },
      { key: 'b', isFirst: false, isLast: true },
      { type: 'heading' },
      { key: 'a', isFirst: true, isLast: true },
    ]);
  });
});

describe('countDaysAgo', () => {
  it('counts calendar days, not periods of 24 hours', () => {
    expect(countDaysAgo(new Date(2027, 0, 10, 23, 59), new Date(2027, 0, 11, 0, 1))).toBe(1);
  });
});
