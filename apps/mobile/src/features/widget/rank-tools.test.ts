import { expect, it } from 'vitest';

import { rankTools } from './rank-tools';

it('shows Convert, Compress, Resize and PDF on a fresh install', () => {
  expect(rankTools({})).toEqual(['convert', 'compress', 'resize', 'pdf']);
});

it('keeps the four tools with the highest counts', () => {
  const ranking = rankTools({
    convert: { count: 1, lastUsed: 900 },
    pdf: { count: 2, lastUsed: 400 },
    ai_edit: { count: 9, lastUsed: 100 },
    video_gif: { count: 3, lastUsed: 300 },
    editor: { count: 5, lastUsed: 200 },
  });

  expect(ranking).toEqual(['ai_edit', 'editor', 'video_gif', 'pdf']);
});

it('ranks the more recent of two equal counts first', () => {
  const ranking = rankTools({ convert: { count: 2, lastUsed: 100 }, editor: { count: 2, lastUsed: 200 } });

  expect(ranking.slice(0, 2)).toEqual(['editor', 'convert']);
});

it('fills the remaining shortcuts with defaults, without a duplicate', () => {
  expect(rankTools({ resize: { count: 1, lastUsed: 100 } })).toEqual(['resize', 'convert', 'compress', 'pdf']);
});
