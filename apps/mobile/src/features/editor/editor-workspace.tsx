import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { createThemedStyles } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { EditorCanvas } from './canvas/editor-canvas';
import { EditorHeader } from './controls/editor-header';
import { LeaveGuard } from './controls/leave-guard';
import { ModeBar } from './controls/mode-bar';
import { ModeOptions } from './controls/mode-options';
import { ProgressOverlay } from './controls/progress-overlay';
import { SignatureSheet } from './controls/signature-sheet';
import { TextComposer } from './controls/text-composer';
import { ExportSurface } from './export/export-surface';
import { useExport } from './export/use-export';
import { useEditorState } from './state/editor-context';

/** The picture with its controls. In a landscape window the modes stand beside the picture. */
export function EditorWorkspace(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isExporting, errorMessage, surfaceProps, startExport, clearError } = useExport();
  const isComposing = useEditorState(({ textTarget }) => textTarget !== undefined);
  const [isPadOpen, setIsPadOpen] = useState(false);
  const isLandscape = width > height;
  const padding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom - SPACING.md, SPACING.md),
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={styles.screen}>
      {surfaceProps && <ExportSurface {...surfaceProps} />}
      <View aria-hidden={isComposing || isExporting} style={[styles.screen, padding]}>
        <View style={isComposing && styles.hidden}>
          <EditorHeader onExport={() => void startExport()} />
        </View>
        <View style={styles.columns}>
          {isLandscape && (
            <View style={styles.rail}>
              <ModeBar isVertical />
            </View>
          )}
          <View style={styles.column}>
            <EditorCanvas />
            <View style={[styles.controls, isComposing && styles.hidden]}>
              <ModeOptions onOpenPad={() => setIsPadOpen(true)} />
              {!isLandscape && <ModeBar isVertical={false} />}
            </View>
          </View>
          {/* Balances the rail, so that the picture is centered under the header. */}
          {isLandscape && <View style={styles.rail} />}
        </View>
      </View>
      {isComposing && <TextComposer />}
      {isExporting && <ProgressOverlay message={t('editor.exporting')} />}
      <SignatureSheet isOpen={isPadOpen} onClose={() => setIsPadOpen(false)} />
      <Sheet title={t('editor.export')} isOpen={errorMessage !== undefined} onClose={clearError}>
        {errorMessage && <Banner icon={CircleAlert} tone="danger" title={errorMessage} />}
        <Button label={t('common.retry')} onPress={() => void startExport()} />
      </Sheet>
      <LeaveGuard isExporting={isExporting} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  columns: { flex: 1, flexDirection: 'row' },
  rail: { width: 114, justifyContent: 'center' },
  column: { flex: 1 },
  controls: { gap: SPACING.lg },
  hidden: { opacity: 0 },
}));
