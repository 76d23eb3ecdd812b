import { tmpdir } from 'node:os';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { createTestServices, type TestServices } from '../../../../test/app/create-test-services';
import { STAND_IN_ACCESS_TOKEN, type StandIn, startStandIn } from '../../../../test/stand-in/start-stand-in';
import { ApiClient } from './api-client';

let standIn: StandIn;
let services: TestServices;
let api: ApiClient;

beforeEach(async () => {
  standIn = await startStandIn();
  services = createTestServices(standIn.url, tmpdir());
  api = new ApiClient(services);
});

afterEach(() => standIn.stop());

it('uses one install id for concurrent first requests and after a restart', async () => {
  await Promise.all([api.getQuota(), api.getQuota()]);
  await new ApiClient(services).getQuota();

  expect(new Set(standIn.requests.map(({ installId }) => installId)).size).toBe(1);
});

it('keeps the install id if secure storage is locked during the first read', async () => {
  await api.getQuota();
  const { getItem } = services.secureStorage;
  const restartedApi = new ApiClient(services);

  services.secureStorage.getItem = () => Promise.reject(new Error('keychain is locked'));
  await expect(restartedApi.getQuota()).rejects.toThrow('keychain is locked');
  services.secureStorage.getItem = getItem;
  await restartedApi.getQuota();

  expect(new Set(standIn.requests.map(({ installId }) => installId)).size).toBe(1);
});

it('sends the stored access token after a restart', async () => {
  await api.identity.setAccessToken(STAND_IN_ACCESS_TOKEN);

  expect((await new ApiClient(services).getQuota()).tier).toBe('signed_in');
});

it('clears the token on a 401 and reverts to the anonymous tier', async () => {
  await api.identity.setAccessToken('expired-token');

  expect((await api.getQuota()).tier).toBe('anonymous');
  expect(await services.secureStorage.getItem('access-token')).toBeNull();
});

it('keeps a newer token when a 401 for the previous one arrives late', async () => {
  await api.identity.setAccessToken('expired-token');
  const release = standIn.faults.holdStage('quota');
  const quota = api.getQuota();
  await expect.poll(() => standIn.countOpenRequests('quota'), { timeout: 30_000 }).toBe(1);

  await api.identity.setAccessToken(STAND_IN_ACCESS_TOKEN);
  release();

  expect((await quota).tier).toBe('signed_in');
});

it('rejects with the error code and the Retry-After of a response', async () => {
  standIn.faults.failNext('quota', { errorCode: 'RATE_LIMITED', retryAfterSeconds: 7 });

  await expect(api.getQuota()).rejects.toMatchObject({ code: 'RATE_LIMITED', retryAfterMs: 7000 });
});

it('rejects with INTERNAL if a response is not what the contract describes', async () => {
  standIn.faults.failNext('quota', 'truncateBody');

  await expect(api.getQuota()).rejects.toMatchObject({ code: 'INTERNAL' });
});

it('refuses an outputUrl that is not a path', async () => {
  const transfer = { signal: new AbortController().signal, onProgress: () => undefined };

  await expect(api.downloadOutput('output', 'output.png', transfer)).rejects.toThrow('is not a path');
});
