import { describe, expect, it } from 'vitest';

import { apiEnvironmentSchema, parseEnvironment, processEnvironmentSchema, s3EnvironmentSchema } from './environment';

describe('parseEnvironment', () => {
  it('listens on loopback, runs a worker and trusts no proxy by default', () => {
    expect(parseEnvironment(apiEnvironmentSchema, {})).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      RUN_WORKER: true,
      TRUST_PROXY: [],
    });
  });

  it('treats an empty value as unset', () => {
    expect(parseEnvironment(apiEnvironmentSchema, { PORT: '' }).PORT).toBe(3000);
  });

  it('reads TRUST_PROXY as a list of addresses and ranges', () => {
    const { TRUST_PROXY } = parseEnvironment(apiEnvironmentSchema, { TRUST_PROXY: '10.0.0.0/8, ::1' });

    expect(TRUST_PROXY).toEqual(['10.0.0.0/8', '::1']);
  });

  it('refuses TRUST_PROXY=true, which would let every client choose its address', () => {
    expect(() => parseEnvironment(apiEnvironmentSchema, { TRUST_PROXY: 'true' })).toThrow(
      'TRUST_PROXY (expected IP addresses or CIDR ranges)',
    );
  });

  it('names every missing variable', () => {
    expect(() => parseEnvironment(s3EnvironmentSchema, { S3_ENDPOINT: 'https://s3.invalid' })).toThrow(
      'S3_BUCKET (required), S3_ACCESS_KEY_ID (required), S3_SECRET_ACCESS_KEY (required).',
    );
  });

  it('does not repeat an invalid value, which may hold a password', () => {
    expect(() => parseEnvironment(processEnvironmentSchema, { DATABASE_URL: 'mysql://root:hunter2@db' })).toThrow(
      /^(?!.*hunter2).*DATABASE_URL/,
    );
  });
});
