import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useIsTablet } from './use-is-tablet';

/** Leaves a field's inline error visible between the field and the footer. */
const FIELD_CLEARANCE = 64;
const FADE_HEIGHT = SPACING.lg;

interface ScreenProps extends ScreenHeaderProps {
  /** A `<Backdrop>`. */
  backdrop?: ReactNode;
  /** Above `children` on a phone, beside them on a tablet. */
  preview?: ReactNode;
  /** Pinned to the bottom and to the top of the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of every pushed screen: header, scrolling content and a pinned footer. */
export function Screen({ backdrop, preview, footer, children, ...headerProps }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasPreviewColumn = useIsTablet() && Boolean(preview);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, SPACING.lg);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }]}>
      {backdrop}
      <ScreenHeader {...headerProps} />
      <View style={styles.columns}>
        {hasPreviewColumn && (
          <ScrollView
            style={styles.column}
            contentContainerStyle={[styles.content, styles.previewContent, { paddingBottom: bottomPadding }]}
          >
            {preview}
          </ScrollView>
        )}
        <View style={hasPreviewColumn ? styles.controlColumn : [styles.column, styles.singleColumn]}>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[styles.content, { paddingBottom: footer ? FADE_HEIGHT : bottomPadding }]}
          >
            {!hasPreviewColumn && preview}
            {children}
          </KeyboardAwareScrollView>
          {footer && (
            <KeyboardStickyView offset={{ opened: bottomPadding - SPACING.sm }}>
              <View
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                style={[styles.footer, { paddingBottom: bottomPadding }]}
              >
                <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.footerFade} />
                {footer}
              </View>
            </KeyboardStickyView>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1 },
  singleColumn: { maxWidth: SIZES.contentWidth },
  controlColumn: { width: '38%', minWidth: 360 + SPACING.lg, maxWidth: 480 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footerFade: { position: 'absolute', top: -FADE_HEIGHT, start: 0, end: 0, height: FADE_HEIGHT, pointerEvents: 'none' },
  previewContent: { paddingEnd: 0 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    backgroundColor: colors.background,
  },
}));
