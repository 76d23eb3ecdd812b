import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { TFunction } from 'i18next';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { PickerNotices } from '@/features/picker/picker-notices';
import { SourceCard } from '@/features/picker/source-card';
import { useToolInputs } from '@/features/picker/use-tool-inputs';
import type { RootScreenProps } from '@/navigation/routes';
import { StorageFullError } from '@/services/file-service';
import { createThemedStyles, ThemeProvider } from '@/theme/theme';

import { ProgressOverlay } from './controls/progress-overlay';
import { EditorWorkspace } from './editor-workspace';
import { MAX_SOURCE_PIXEL_COUNT, SourceTooLargeError } from './session/session-storage';
import { useEditSession } from './session/use-edit-session';
import { EditorContext } from './state/editor-context';
import { UnsavedEditList } from './unsaved-edit-list';

function getOpenErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof StorageFullError) return t('errors.STORAGE_FULL');
  if (error instanceof SourceTooLargeError) return t('editor.tooLarge', { limit: MAX_SOURCE_PIXEL_COUNT / 1_000_000 });
  return t('editor.openFailed');
}

function EditorContent({ sessionId }: { sessionId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputs = useToolInputs('editor');
  const session = useEditSession(inputs.selectedFile ?? sessionId);

  switch (session.status) {
    case 'open':
      return (
        <EditorContext value={session.store}>
          <EditorWorkspace />
        </EditorContext>
      );
    case 'opening':
      return (
        <View style={styles.screen}>
          <ProgressOverlay message={t('editor.opening')} />
        </View>
      );
    default:
      return (
        <Screen title={t('tools.editor.name')} subtitle={t('tools.editor.summary')}>
          {session.status === 'failed' && (
            <Banner icon={ImageOff} tone="danger" title={getOpenErrorMessage(t, session.error)} />
          )}
          <UnsavedEditList />
          <SourceCard inputs={inputs} />
          <PickerNotices inputs={inputs} />
        </Screen>
      );
  }
}

/** Always dark, so that the picture's own colours are the only ones on the screen. */
export function EditorScreen({ route: { params } }: RootScreenProps<'editor'>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <EditorContent key={params?.sessionId ?? params?.inputs?.[0]?.id} sessionId={params?.sessionId} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
