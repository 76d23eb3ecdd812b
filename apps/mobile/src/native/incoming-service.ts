import { Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';

import type { Unsubscribe } from '@/services/device-service';
import type { IncomingService } from '@/services/incoming-service';
import type { ExternalFile } from '@/services/picker-service';

import { deleteIfPresent, resolveFile } from './storage-paths';

type FileListener = (files: ExternalFile[]) => Promise<void>;

/** expo-sharing announces a share with this link. */
const SHARE_LINK_PATTERN = /^[\w.+-]+:\/\/expo-sharing/;
/** Any other scheme would make the app fetch an address that another app chose. */
const FILE_URI_PATTERN = /^(file|content):\//;

function isFileEvent(url: string): boolean {
  return SHARE_LINK_PATTERN.test(url) || FILE_URI_PATTERN.test(url);
}

/** Calls `listener` with the launch URL and each later URL that `isAccepted`. */
function subscribeToUrls(isAccepted: (url: string) => boolean, listener: (url: string) => void): Unsubscribe {
  function handleUrl(url: string | null): void {
    if (url === null || !isAccepted(url)) return;
    // The native side keeps the last URL across a JavaScript reload, such as a change of layout direction.
    clearInitialURL();
    listener(url);
  }
  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  handleUrl(getLinkingURL());
  return () => subscription.remove();
}

function createExternalFile(uri: string): ExternalFile {
  try {
    return { uri, name: Paths.basename(uri) };
  } catch {
    // The URI has a malformed percent escape.
    return { uri, name: uri.slice(uri.lastIndexOf('/') + 1) };
  }
}

/** Returns no payload in Expo Go, where the call throws for lack of a share extension. */
function readPayloads(): SharePayload[] {
  try {
    return getSharedPayloads();
  } catch {
    return [];
  }
}

/** Resolving adds the display names, but it fetches a shared web address, and one unreadable file fails it all. */
async function resolveSharedFiles(payloads: SharePayload[]): Promise<ExternalFile[]> {
  const files = payloads
    .filter(({ shareType, value }) => shareType !== 'text' && FILE_URI_PATTERN.test(value))
    .map(({ value }) => createExternalFile(value));
  if (files.length < payloads.length) return files;
  const resolvedPayloads = await getResolvedSharedPayloadsAsync().catch(() => []);
  return files.map((file) => {
    const resolved = resolvedPayloads.find(({ value }) => value === file.uri);
    return { uri: resolved?.contentUri ?? file.uri, name: resolved?.originalName ?? file.name };
  });
}

async function deliverShare(listener: FileListener): Promise<void> {
  const payloads = readPayloads();
  if (payloads.length === 0) return;
  try {
    await listener(await resolveSharedFiles(payloads));
  } finally {
    // A share that arrived meanwhile has replaced these payloads, and its own delivery clears them.
    if (JSON.stringify(readPayloads()) === JSON.stringify(payloads)) clearSharedPayloads();
  }
}

async function deliverOpenedFile(uri: string, listener: FileListener): Promise<void> {
  const file = createExternalFile(uri);
  try {
    await listener([file]);
  } finally {
    // iOS copies an opened file into the app's Inbox directory, and never deletes it.
    if (/\/Documents\/Inbox\/[^/]+$/.test(uri)) deleteIfPresent(resolveFile(`Inbox/${file.name}`));
  }
}

export function createIncomingService(): IncomingService {
  let lastDelivery = Promise.resolve();

  /** Deliveries run one at a time, so that a share is cleared before the next one is read. */
  function enqueueDelivery(deliver: () => Promise<void>): void {
    lastDelivery = lastDelivery.then(deliver).catch((error: unknown) => {
      console.error('Delivering incoming files failed', error);
    });
  }

  return {
    subscribeToLinks: (listener) => subscribeToUrls((url) => !isFileEvent(url), listener),
    subscribeToFiles(listener) {
      // On an Android cold start, a share can be pending without a launch URL.
      enqueueDelivery(() => deliverShare(listener));
      return subscribeToUrls(isFileEvent, (url) =>
        enqueueDelivery(() =>
          SHARE_LINK_PATTERN.test(url) ? deliverShare(listener) : deliverOpenedFile(url, listener),
        ),
      );
    },
  };
}
