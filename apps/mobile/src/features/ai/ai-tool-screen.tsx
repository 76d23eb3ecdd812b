import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useQuota } from '@/features/quota/use-quota';
import { ToolScreen } from '@/features/tool-screen/tool-screen';

import { PromptCard } from './prompt-card';

interface AiToolScreenProps extends Omit<ComponentProps<typeof ToolScreen>, 'footerNotice' | 'children'> {
  promptField: ComponentProps<typeof PromptCard>;
}

/** A tool screen with a prompt. It blocks submission without a model server, and asks before typed text is lost. */
export function AiToolScreen({ promptField, isValid, onSubmit, ...props }: AiToolScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quota } = useQuota();
  const prompt = promptField.value.trim();
  const [submittedPrompt, setSubmittedPrompt] = useState(prompt);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const disposablePrompts = ['', submittedPrompt, ...promptField.examples.map(({ text }) => text)];

  usePreventRemove(!disposablePrompts.includes(prompt), ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function submitPrompt(): Promise<void> {
    setSubmittedPrompt(prompt);
    return onSubmit();
  }

  return (
    <ToolScreen
      {...props}
      footerNotice={
        quota?.aiAvailable === false && (
          <Banner icon={CircleSlash} title={t('ai.unavailable')} description={t('ai.unavailableDescription')} />
        )
      }
      isValid={isValid && quota?.aiAvailable === true}
      onSubmit={submitPrompt}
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
