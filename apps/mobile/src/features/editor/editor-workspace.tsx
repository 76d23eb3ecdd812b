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
import { AdjustOptions } from './controls/adjust-options';
import { CropOptions } from './controls/crop-options';
import { DrawOptions } from './controls/draw-options';
import { EditorHeader } from './controls/editor-header';
import { LeaveGuard } from './controls/leave-guard';
import { ModeBar } from './controls/mode-bar';
import { ProgressOverlay } from './controls/progress-overlay';
import { SignOptions } from './controls/sign-options';
import { SignatureSheet } from './controls/signature-sheet';
import { TextComposer } from './controls/text-composer';
import { TextOptions } from './controls/text-options';
import { ExportSurface } from './export/export-surface';
import { useExport } from './export/use-export';
import { useEditorState } from './state/editor-context';

function ModeOptions({ onOpenPad }: { onOpenPad: () => void }): ReactElement {
  switch (useEditorState(({ mode, isAdjusting }) => (isAdjusting ? 'adjust' : mode))) {
    case 'adjust':
      return <AdjustOptions />;
    case 'crop':
      return <CropOptions />;
    case 'draw':
      return <DrawOptions />;
    case 'text':
      return <TextOptions />;
    case 'sign':
      return <SignOptions onOpenPad={onOpenPad} />;
  }
}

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
          {isLandscape && <ModeBar isVertical />}
          <View style={styles.column}>
            <EditorCanvas />
            <View style={[styles.controls, isComposing && styles.hidden]}>
              <ModeOptions onOpenPad={() => setIsPadOpen(true)} />
              {!isLandscape && <ModeBar isVertical={false} />}
            </View>
          </View>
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
  column: { flex: 1 },
  controls: { gap: SPACING.lg },
  hidden: { opacity: 0 },
}));
