import type { ToolRequest } from '@pixmill/contract/options';
import { describe, expect, it } from 'vitest';

import type { FileInfo } from '../imaging/types';
import { selectQueue } from './select-queue';

const TO_JPG: ToolRequest = { tool: 'convert', options: { format: 'jpg' } };

function createInput(width: number, height: number, frameCount = 1): FileInfo {
  return { format: 'png', sizeBytes: 1000, width, height, frameCount };
}

describe('selectQueue', () => {
  it.each([
    ['a 50 MP photo', createInput(8192, 6144), 'image'],
    ['a 200 MP photo', createInput(16_320, 12_240), 'large'],
    ['an animation of 100 frames of 1 MP', createInput(1000, 1000, 100), 'large'],
  ])('selects the queue for %s', (_description, input, queueName) => {
    expect(selectQueue(TO_JPG, [input]).queueName).toBe(queueName);
  });

  it('treats the enlargement of a small image to 16000 px as large', () => {
    const request: ToolRequest = { tool: 'resize', options: { width: 16_000, keepAspect: true } };

    expect(selectQueue(request, [createInput(400, 300)]).queueName).toBe('large');
  });

  it('orders a thumbnail before a photo, and a photo before a tracing', () => {
    const priorities = [
      selectQueue(TO_JPG, [createInput(400, 300)]),
      selectQueue(TO_JPG, [createInput(4000, 3000)]),
      selectQueue({ tool: 'convert', options: { format: 'svg' } }, [createInput(400, 300)]),
    ].map(({ priority }) => priority);

    expect(priorities).toEqual([1, 2, 3]);
  });
});
