import type { ToolRequest } from '@pixmill/contract/options';
import { computeUnitCost } from '@pixmill/contract/tools';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import type { InputFile } from '@/features/picker/input-file';
import { fetchQuota } from '@/features/quota/quota-store';
import type { ApiClient } from '@/services/api-client';
import { useApi } from '@/services/api-context';

import { computeAvailableUnits } from './available-units';
import { getFileErrorMessage } from './error-message';
import { useJobRunner } from './job-runner-context';
import { useJobStore } from './job-store';
import { recordToolUse } from './tool-usage-store';

/** `itemRequests` overrides `request` for the input at the same index. */
type SubmitJob = (request: ToolRequest, inputs: InputFile[], itemRequests?: ToolRequest[]) => Promise<void>;

/** Asks the server, since the cached value misses refunds. If that fails, the job itself reports the cause. */
async function hasEnoughUnits(api: ApiClient, requiredUnits: number): Promise<boolean> {
  const quota = await fetchQuota(api).catch(() => undefined);
  return !quota || computeAvailableUnits(quota, useJobStore.getState().jobsById) >= requiredUnits;
}

/**
 * Returns a function that starts a job and opens Job Progress, or opens the Paywall if the units do not suffice. It
 * shows a failure as a toast and never rejects. For a PDF, `inputs` are in page order and `options.order` is ignored.
 */
export function useSubmitJob(): SubmitJob {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const runner = useJobRunner();
  // A double tap must not pay for two jobs.
  const isSubmittingRef = useRef(false);

  return async (request, inputs, itemRequests) => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      const requiredUnits = computeUnitCost(request.tool, inputs.length);
      const isAffordable = await hasEnoughUnits(api, requiredUnits);
      // Leaving the screen during the check withdraws the submission.
      if (!navigation.isFocused()) return;
      if (!isAffordable) return navigation.navigate('Paywall', { requiredUnits });
      const jobId = await runner.submitJob(request, inputs, itemRequests);
      recordToolUse(request.tool);
      navigation.navigate('JobProgress', { jobId });
    } catch (error) {
      showToast(getFileErrorMessage(t, error), 'error');
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
