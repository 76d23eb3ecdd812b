import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getInputPath } from '../../../../../test/fixtures/imaging-harness';
import { assertWebmComplete } from './webm';

/** An EBML header with two bytes of content, and the id of a segment. */
const PREFIX = '1a45dfa382000018538067';

async function checkHex(hex: string): Promise<void> {
  return assertWebmComplete(await getInputPath(Buffer.from(hex, 'hex')));
}

describe('assertWebmComplete', () => {
  it('accepts a segment that ends with the file', async () => {
    await expect(checkHex(`${PREFIX}4003aabbcc`)).resolves.toBeUndefined();
  });

  it('accepts a segment of unknown size', async () => {
    await expect(checkHex(`${PREFIX}01ffffffffffffff`)).resolves.toBeUndefined();
  });

  it('refuses a segment that is one byte short', async () => {
    await expect(checkHex(`${PREFIX}4003aabb`)).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
  });

  it('accepts any bytes after the signature or refuses them as CORRUPT_FILE', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 40 }), async (bytes) => {
        await checkHex(`1a45dfa3${Buffer.from(bytes).toString('hex')}`).catch((error: unknown) => {
          expect(error).toMatchObject({ code: 'CORRUPT_FILE' });
        });
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
