import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import { useApi } from '@/services/api-context';
import { useServices } from '@/services/services-context';

import { JobRunner } from './runner/job-runner';

const JobRunnerContext = createContext<JobRunner | undefined>(undefined);

/** Starts the job runner, which loads the stored jobs and resumes the interrupted ones. */
export function JobRunnerProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const api = useApi();
  const [runner] = useState(() => new JobRunner(services, api));

  useEffect(() => {
    // If the database cannot be read, History is empty until the next start, and no record is changed.
    runner.start().catch(() => undefined);
    return () => runner.stop();
  }, [runner]);

  return <JobRunnerContext value={runner}>{children}</JobRunnerContext>;
}

export function useJobRunner(): JobRunner {
  const runner = use(JobRunnerContext);
  if (!runner) throw new Error('useJobRunner requires a JobRunnerProvider');
  return runner;
}
