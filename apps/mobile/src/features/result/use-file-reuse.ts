import { MAX_BATCH_SIZE } from '@pixmill/contract/limits';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { getPrompt, type Job, type JobOutput } from '@/features/jobs/job';
import { importInputs } from '@/features/picker/import-inputs';
import type { InputFile } from '@/features/picker/input-file';
import { isolateText } from '@/i18n/formatters';
import { useServices } from '@/services/services-context';

interface FileReuse {
  /** Returns copies that stay valid if the job is deleted. A file that cannot be used is reported and left out. */
  copyAsInputs: (files: Pick<InputFile, 'path' | 'name'>[]) => Promise<InputFile[]>;
  openInEditor: (output: JobOutput) => Promise<void>;
  /** Opens the job's tool with its inputs and its prompt. */
  reopenTool: (job: Job) => Promise<void>;
}

/** Takes a job's files to another screen. */
export function useFileReuse(): FileReuse {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();

  const copyAsInputs: FileReuse['copyAsInputs'] = async (files) => {
    const sources = files.map(({ path, name }) => ({ uri: services.files.getUri(path), name }));
    const { inputs, rejections } = await importInputs(services, sources, { maxCount: MAX_BATCH_SIZE });
    const [rejection] = rejections;
    if (rejection)
      showToast(t(`picker.rejections.${rejection.reason}`, { name: isolateText(rejection.name) }), 'error');
    return inputs;
  };

  async function openInEditor(output: JobOutput): Promise<void> {
    const inputs = await copyAsInputs([output]);
    // After a double tap, the first call has already taken the focus away.
    if (inputs.length > 0 && navigation.isFocused()) navigation.dispatch(StackActions.push('editor', { inputs }));
  }

  async function reopenTool(job: Job): Promise<void> {
    // The form that submitted the job still holds every choice.
    if (navigation.getState()?.routes.at(-2)?.name === job.tool) return navigation.goBack();
    const inputs = await copyAsInputs(job.items.flatMap((item) => (item.hasInputFile && item.input) || []));
    const prompt = getPrompt(job);
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(job.tool, { inputs, prompt }));
  }

  return { copyAsInputs, openInEditor, reopenTool };
}
