import { TOOL_IDS } from '@pixmill/contract/tools';
import { expect, it } from 'vitest';

import { createToolLink, parseToolLink } from './tool-link';

it.each(TOOL_IDS)('parses the link that it creates for %s', (toolId) => {
  expect(parseToolLink(createToolLink(toolId))).toBe(toolId);
});

it.each(['app://tool/ai_edit', 'app://tool/ai_edit/', 'app://tool/ai_edit?source=widget', 'APP://tool/ai_edit#top'])(
  'reads the tool from %s',
  (url) => {
    expect(parseToolLink(url)).toBe('ai_edit');
  },
);

it.each(['app://tool', 'app://tool/', 'app://tool/upscale', 'app://tool/Settings', 'app://tool/pdf/1', 'app://tool/%'])(
  'maps %s to Home',
  (url) => {
    expect(parseToolLink(url)).toBe('home');
  },
);

it.each(['pixmill://sign-in?code=1', 'app://toolbox/pdf', 'https://example.com/app://tool/pdf'])(
  'ignores %s',
  (url) => {
    expect(parseToolLink(url)).toBeUndefined();
  },
);
