import { zodResolver } from '@hookform/resolvers/zod';
import { type AiEditOptions, aiEditOptionsSchema } from '@pixmill/contract/options';
import Aperture from 'lucide-react-native/icons/aperture';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmitJob } from '@/features/jobs/use-submit-job';
import { useToolInputs } from '@/features/picker/use-tool-inputs';
import type { RootScreenProps } from '@/navigation/routes';

import { AiToolScreen } from './ai-tool-screen';

const EXAMPLES = [
  { id: 'night', icon: Moon },
  { id: 'sunset', icon: Sunset },
  { id: 'snow', icon: Snowflake },
  { id: 'background', icon: Aperture },
] as const;

export function AiEditScreen({ route }: RootScreenProps<'ai_edit'>): ReactElement {
  const { t } = useTranslation();
  const inputs = useToolInputs('ai_edit');
  const submitJob = useSubmitJob();
  const { control, handleSubmit } = useForm<AiEditOptions>({
    resolver: zodResolver(aiEditOptionsSchema),
    defaultValues: { prompt: route.params?.prompt ?? '' },
  });
  const { value, onChange } = useController({ control, name: 'prompt' }).field;

  return (
    <AiToolScreen
      tool="ai_edit"
      inputs={inputs}
      promptField={{
        label: t('ai.edit.label'),
        placeholder: t('ai.edit.placeholder'),
        examples: EXAMPLES.map(({ id, icon }) => ({ icon, text: t(`ai.edit.examples.${id}`) })),
        value,
        onChange,
      }}
      submitLabel={t('ai.edit.submit')}
      isValid={aiEditOptionsSchema.safeParse({ prompt: value }).success}
      onSubmit={handleSubmit((options) => submitJob({ tool: 'ai_edit', options }, inputs.files))}
    />
  );
}
