import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/components/layout/use-is-tablet';
import { createThemedStyles, ThemeProvider, useTheme } from '@/theme/theme';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/theme/tokens';

import { IconButton } from './icon-button';
import { useSheetRegistration } from './sheet-host';
import { Text } from './text';
import { useBackHandler } from './use-back-handler';

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  /** Keeps the sheet at its maximum height, for a list whose length changes. */
  isFullHeight?: boolean;
  /** Leaves vertical drags to the content, such as a wheel or a drawing pad. */
  hasDraggableContent?: boolean;
  /** Rendered through a portal: they have the app's contexts, but not the screen's route. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  // The close button is the accessible way to dismiss; the library's own label is not translated.
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: DURATIONS_MS.long };

export function Sheet({
  title,
  isOpen,
  onClose,
  isFullHeight,
  hasDraggableContent,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useSheetRegistration(isOpen);
  useBackHandler(onClose, isOpen);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableContentPanningGesture={!hasDraggableContent}
      // The surface ends with its content, so a drag upward would uncover the screen below it.
      enableOverDrag={false}
      topInset={insets.top + SPACING.xl}
      detached={isTablet}
      bottomInset={isTablet ? insets.bottom + SPACING.xxl : 0}
      backdropComponent={Backdrop}
      handleComponent={null}
      backgroundComponent={null}
      style={{ marginHorizontal: Math.max(0, (width - SIZES.sheetWidth) / 2) }}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.surface, !isTablet && styles.attachedSurface]}
      >
        <ThemeProvider scheme={scheme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: SPACING.lg + (isTablet ? SPACING.xs : insets.bottom) }]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} variant="fill" onPress={onClose} />
            </View>
            {children}
          </View>
        </ThemeProvider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { borderRadius: RADII.sheet, backgroundColor: colors.surface },
  // eslint-disable-next-line no-restricted-syntax -- Both corners are equal, and Android's ScrollView ignores start and end radii.
  attachedSurface: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg + SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
}));
