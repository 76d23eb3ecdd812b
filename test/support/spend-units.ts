import { randomUUID } from 'node:crypto';

import type { ApiClient } from './api-client';

const UNITS_PER_TASK = 5;

/** Debits `unitCount`, a multiple of 5, through Text to Image, which needs no upload. */
export async function spendUnits(client: ApiClient, unitCount: number): Promise<void> {
  for (let spentCount = 0; spentCount < unitCount; spentCount += UNITS_PER_TASK) {
    await client.startTask(randomUUID(), { tool: 'text_to_image', options: { prompt: 'a lighthouse', aspect: '1:1' } });
  }
}
