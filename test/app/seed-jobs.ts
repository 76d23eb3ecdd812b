import type { Services } from '@/services/services';

const MS_PER_DAY = 86_400_000;

/** Stores one completed Compress job, from 4 MB to 1 MB, for each age in `agesInDays`. */
export async function seedJobs({ jobRecords }: Pick<Services, 'jobRecords'>, agesInDays: number[]): Promise<void> {
  for (const [index, age] of agesInDays.entries()) {
    const id = `job${index}`;
    const createdAt = Date.now() - age * MS_PER_DAY;
    const item = {
      id: `item${index}`,
      state: 'done',
      hasInputFile: false,
      input: {
        id: `input${index}`,
        path: `jobs/${id}/input.jpg`,
        name: 'photo.jpg',
        format: 'jpg',
        sizeBytes: 4_000_000,
      },
      output: {
        path: `jobs/${id}/output.jpg`,
        name: 'photo.jpg',
        format: 'jpg',
        mimeType: 'image/jpeg',
        sizeBytes: 1_000_000,
        notices: [],
      },
    };
    const options = { mode: 'preset', preset: 'medium', lossless: false };
    const job = {
      id,
      tool: 'compress',
      options,
      state: 'completed',
      createdAt,
      finishedAt: createdAt,
      quotaUnits: 1,
      items: [item],
    };
    await jobRecords.putRecord({ id, value: JSON.stringify({ version: 1, job }) });
  }
}
