import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { isJobActive, type Job } from './job';
import { useJob } from './job-store';

/** Returns the job, and replaces the screen `routeName` by Job Progress while it is active and by Result otherwise. */
export function useJobRoute(jobId: string, routeName: 'JobProgress' | 'Result'): Job | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const job = useJob(jobId);
  const expectedRouteName = job && (isJobActive(job) ? 'JobProgress' : 'Result');

  useEffect(() => {
    // `isFocused` can be one render behind the Paywall that a 402 opens, and a replacement would hit the top screen.
    if (!isFocused || !navigation.isFocused() || !expectedRouteName || expectedRouteName === routeName) return;
    navigation.dispatch(StackActions.replace(expectedRouteName, { jobId }));
  }, [expectedRouteName, isFocused, jobId, navigation, routeName]);

  return job;
}
