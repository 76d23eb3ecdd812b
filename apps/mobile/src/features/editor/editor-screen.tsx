import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Backdrop } from '@/components/layout/backdrop';
import { Screen } from '@/components/layout/screen';
import { PickerNotices } from '@/features/picker/picker-notices';
import { SourceCard } from '@/features/picker/source-card';
import { useToolInputs } from '@/features/picker/use-tool-inputs';
import type { RootScreenProps } from '@/navigation/routes';
import { createThemedStyles, ThemeProvider } from '@/theme/theme';

import { OpenFailureBanner } from './controls/open-failure-banner';
import { ProgressOverlay } from './controls/progress-overlay';
import { EditorWorkspace } from './editor-workspace';
import { useEditSession } from './session/use-edit-session';
import { EditorContext } from './state/editor-context';
import { UnsavedEditList } from './unsaved-edit-list';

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
        <Screen title={t('tools.editor.name')} subtitle={t('tools.editor.summary')} backdrop={<Backdrop />}>
          {session.status === 'failed' && <OpenFailureBanner error={session.error} inputs={inputs.files} />}
          <UnsavedEditList />
          <SourceCard inputs={inputs} isFullHeight />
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
