import { waitFor } from '@testing-library/react-native';
import type { SharePayload } from 'expo-sharing';

import type { ExternalFile } from '@/services/picker-service';

import { createIncomingService } from './incoming-service';

/** The native side of expo-linking and expo-sharing, as their Swift and Kotlin sources define it. */
const mockNative = {
  lastUrl: null as string | null,
  urlListeners: new Set<(event: { url: string }) => void>(),
  payloads: [] as SharePayload[],
  resolveCount: 0,
  isResolveFailing: false,
};

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNative.lastUrl,
  clearInitialURL: () => (mockNative.lastUrl = null),
  addEventListener(_type: string, listener: (event: { url: string }) => void) {
    mockNative.urlListeners.add(listener);
    return { remove: () => mockNative.urlListeners.delete(listener) };
  },
}));

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockNative.payloads,
  clearSharedPayloads: () => (mockNative.payloads = []),
  async getResolvedSharedPayloadsAsync() {
    mockNative.resolveCount += 1;
    if (mockNative.isResolveFailing) throw new Error('Permission Denial');
    return mockNative.payloads.map(({ value }) => ({ value, contentUri: 'file:/cache/1', originalName: 'Beach.jpg' }));
  },
}));

function sendUrl(url: string): void {
  mockNative.lastUrl = url;
  for (const listener of mockNative.urlListeners) listener({ url });
}

function sendShare(value: string, shareType: SharePayload['shareType'] = 'image'): void {
  mockNative.payloads = [{ value, shareType }];
  sendUrl('pixmill://expo-sharing');
}

/** Subscribes as a newly loaded bundle does. */
function startApp(onFiles?: () => void): { links: string[]; deliveries: ExternalFile[][] } {
  mockNative.urlListeners.clear();
  const links: string[] = [];
  const deliveries: ExternalFile[][] = [];
  const service = createIncomingService();
  service.subscribeToLinks((url) => links.push(url));
  service.subscribeToFiles(async (files) => {
    deliveries.push(files);
    onFiles?.();
  });
  return { links, deliveries };
}

function flushDeliveries(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  mockNative.urlListeners.clear();
  Object.assign(mockNative, { lastUrl: null, payloads: [], resolveCount: 0, isResolveFailing: false });
});

it('delivers a share that launched the app once, under its display name', async () => {
  sendShare('content://media/1');

  const { links, deliveries } = startApp();
  await flushDeliveries();

  expect(deliveries).toEqual([[{ uri: 'file:/cache/1', name: 'Beach.jpg' }]]);
  expect(links).toEqual([]);
});

it.each(['app://tool/pdf', 'content://media/1'])('does not deliver %s again after a reload', async (url) => {
  sendUrl(url);
  const firstRun = startApp();
  await flushDeliveries();

  const secondRun = startApp();
  await flushDeliveries();

  expect([...firstRun.links, ...firstRun.deliveries]).toHaveLength(1);
  expect(secondRun).toEqual({ links: [], deliveries: [] });
});

it('delivers a share that arrives while the previous one is being copied', async () => {
  const { deliveries } = startApp(() => {
    if (deliveries.length === 1) sendShare('content://media/2');
  });

  sendShare('content://media/1');

  await waitFor(() => expect(deliveries).toHaveLength(2));
});

it('falls back to the URIs when resolving fails', async () => {
  mockNative.isResolveFailing = true;
  const { deliveries } = startApp();

  sendShare('content://media/images/My%20photo.jpg');
  await flushDeliveries();

  expect(deliveries).toEqual([[{ uri: 'content://media/images/My%20photo.jpg', name: 'My photo.jpg' }]]);
});

it('neither resolves nor delivers a shared web address', async () => {
  const { deliveries } = startApp();

  sendShare('https://example.com/photo.jpg', 'url');
  await flushDeliveries();

  expect(deliveries).toEqual([[]]);
  expect(mockNative.resolveCount).toBe(0);
});

it('delivers an opened file whose URI has a malformed escape', async () => {
  const { deliveries } = startApp();

  sendUrl('file:///downloads/100%.png');
  await flushDeliveries();

  expect(deliveries).toEqual([[{ uri: 'file:///downloads/100%.png', name: '100%.png' }]]);
});
