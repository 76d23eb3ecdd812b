import { zodResolver } from '@hookform/resolvers/zod';
import { type TextToImageOptions, textToImageOptionsSchema } from '@pixmill/contract/options';
import Building from 'lucide-react-native/icons/building';
import Mountain from 'lucide-react-native/icons/mountain';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmitJob } from '@/features/jobs/use-submit-job';
import { getRememberedOptions, rememberOptions } from '@/features/tool-screen/remembered-options';
import type { RootScreenProps } from '@/navigation/routes';

import { AiToolScreen } from './ai-tool-screen';
import { AspectPicker } from './aspect-picker';
import { AspectPreview } from './aspect-preview';

const EXAMPLES = [
  { id: 'lake', icon: Mountain },
  { id: 'fox', icon: PawPrint },
  { id: 'city', icon: Building },
] as const;
const rememberedSchema = textToImageOptionsSchema.omit({ prompt: true });

export function TextToImageScreen({ route }: RootScreenProps<'text_to_image'>): ReactElement {
  const { t } = useTranslation();
  const submitJob = useSubmitJob();
  const { control, handleSubmit } = useForm<TextToImageOptions>({
    resolver: zodResolver(textToImageOptionsSchema),
    defaultValues: {
      prompt: route.params?.prompt ?? '',
      aspect: '1:1',
      ...getRememberedOptions('text_to_image', rememberedSchema),
    },
  });
  const { value: prompt, onChange: changePrompt } = useController({ control, name: 'prompt' }).field;
  const { value: aspect, onChange: changeAspect } = useController({ control, name: 'aspect' }).field;

  async function submitOptions(options: TextToImageOptions): Promise<void> {
    rememberOptions('text_to_image', rememberedSchema, options);
    await submitJob({ tool: 'text_to_image', options }, []);
  }

  return (
    <AiToolScreen
      tool="text_to_image"
      preview={
        <>
          <AspectPreview aspect={aspect} />
          <AspectPicker value={aspect} onChange={changeAspect} />
        </>
      }
      promptField={{
        label: t('ai.generate.label'),
        placeholder: t('ai.generate.placeholder'),
        examples: EXAMPLES.map(({ id, icon }) => ({ icon, text: t(`ai.generate.examples.${id}`) })),
        value: prompt,
        onChange: changePrompt,
      }}
      submitLabel={t('ai.generate.submit')}
      isValid={textToImageOptionsSchema.safeParse({ prompt, aspect }).success}
      onSubmit={handleSubmit(submitOptions)}
    />
  );
}
