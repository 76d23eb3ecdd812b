import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { getPrompt } from '@/features/jobs/job';
import { useJobStore } from '@/features/jobs/job-store';
import { useQuota } from '@/features/quota/use-quota';
import { ToolScreen } from '@/features/tool-screen/tool-screen';

import { PromptCard } from './prompt-card';

interface AiToolScreenProps extends Omit<ComponentProps<typeof ToolScreen>, 'footerNotice' | 'children'> {
  promptField: ComponentProps<typeof PromptCard>;
}

/** A tool screen with a prompt. It blocks submission without a model server, and asks before typed text is lost. */
export function AiToolScreen({ promptField, isValid, ...props }: AiToolScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quota } = useQuota();
  const prompt = promptField.value.trim();
  // A submission that the Paywall blocks creates no job, so its prompt exists only in this form.
  const isInHistory = useJobStore(({ jobsById }) => Object.values(jobsById).some((job) => getPrompt(job) === prompt));
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isExample = promptField.examples.some(({ text }) => text === prompt);

  usePreventRemove(prompt !== '' && !isExample && !isInHistory, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ToolScreen
      {...props}
      footerNotice={
        quota?.aiAvailable === false && (
          <Banner icon={CircleSlash} title={t('ai.unavailable')} description={t('ai.unavailableDescription')} />
        )
      }
      isValid={isValid && quota?.aiAvailable === true}
    >
      <PromptCard {...promptField} />
      <ConfirmSheet
        isOpen={blockedAction !== undefined}
        title={t('ai.discardTitle')}
        description={t('ai.discardMessage')}
        confirmLabel={t('ai.discard')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    </ToolScreen>
  );
}
