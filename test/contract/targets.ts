import { startStandIn } from '../stand-in/start-stand-in';
import { createPng, createTruncatedJpeg } from '../support/sample-images';
import { startTestServer } from '../support/test-server';

export interface ContractTarget {
  url: string;
  /** Returns a file that is accepted at upload and fails the next task, in which it is input `pageIndex`. */
  prepareCorruptFile: (pageIndex: number) => Promise<Buffer>;
  stop: () => Promise<void>;
}

async function startServerTarget(): Promise<ContractTarget> {
  const { url, stop } = await startTestServer();
  return { url, stop, prepareCorruptFile: createTruncatedJpeg };
}

async function startStandInTarget(): Promise<ContractTarget> {
  const standIn = await startStandIn();
  return {
    url: standIn.url,
    stop: () => standIn.stop(),
    prepareCorruptFile(failedPageIndex) {
      standIn.tasks.nextOutcomes.push({ errorCode: 'CORRUPT_FILE', failedPageIndex });
      return createPng();
    },
  };
}

/** The app's tests rely on the stand-in, so it has to pass the same suite as the server. */
export const CONTRACT_TARGETS = [
  { name: 'server', start: startServerTarget },
  { name: 'stand-in', start: startStandInTarget },
];
