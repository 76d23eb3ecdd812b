import { createHash } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { formSchema, parseEmail } from './form-input';

export interface EmailLimits {
  perIp: number;
  /** Bounds code guessing and mail flooding from many IP addresses. */
  perAddress: number;
}

/** Returns a digest, so that the rate limit store holds no email address. */
function getAddressKey({ body }: FastifyRequest): string {
  const email = parseEmail(formSchema.parse(body).email) ?? '';
  return `sign-in email ${createHash('sha256').update(email).digest('base64url')}`;
}

/** Returns a function that counts one email, and resolves with the seconds to wait if an hourly limit is exceeded. */
export function createEmailLimiter(
  app: FastifyInstance,
  { perIp, perAddress }: EmailLimits,
): (request: FastifyRequest) => Promise<number | undefined> {
  const limiters = [
    app.createRateLimit({ max: perIp, timeWindow: '1 hour' }),
    app.createRateLimit({ max: perAddress, timeWindow: '1 hour', keyGenerator: getAddressKey }),
  ];
  return async (request) => {
    for (const checkLimit of limiters) {
      const limit = await checkLimit(request);
      if (!limit.isAllowed && limit.isExceeded) return limit.ttlInSeconds;
    }
    return undefined;
  };
}
