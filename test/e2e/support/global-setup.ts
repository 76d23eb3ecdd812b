import type { TestProject } from 'vitest/node';

import { type EnvironmentUrls, startEnvironment } from './start-environment';

declare module 'vitest' {
  export interface ProvidedContext {
    environmentUrls: EnvironmentUrls;
  }
}

export default async function setUpEnvironment(project: TestProject): Promise<() => Promise<void>> {
  const { stop, ...urls } = await startEnvironment();
  project.provide('environmentUrls', urls);
  return stop;
}
