import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoStackArtwork } from '@/components/artwork/photo-stack-artwork';
import { Backdrop } from '@/components/layout/backdrop';
import { useIsTablet } from '@/components/layout/use-is-tablet';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { createThemedStyles } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';

/** Below this window height, in points divided by the font scale, a pinned footer would cover most of the content. */
const MIN_PINNED_FOOTER_HEIGHT = 660;
const TWO_COLUMN_WINDOW_WIDTH = 1000;
const COLUMN_WIDTH = 480;

interface PaywallLayoutProps {
  title: string;
  /** One sentence a line. */
  sentences: (string | undefined)[];
  /** For content that leaves room on a phone. A tablet always shows the artwork. */
  hasArtwork?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  title,
  sentences,
  hasArtwork = false,
  footer,
  children,
}: PaywallLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const hasTwoColumns = isTablet && width >= TWO_COLUMN_WINDOW_WIDTH;
  const isIllustrated = hasArtwork || isTablet;
  const isFooterPinned = !isTablet && height / fontScale >= MIN_PINNED_FOOTER_HEIGHT;
  const description = sentences.filter(Boolean).join('\n');
  const footerView = (
    <View style={[styles.column, styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>{footer}</View>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }]}>
      <Backdrop />
      <View style={styles.header}>
        <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      </View>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[isTablet && styles.centered, hasTwoColumns && styles.columns]}
      >
        <View style={[styles.column, styles.introduction, isIllustrated && styles.illustratedIntroduction]}>
          {isIllustrated && <PhotoStackArtwork kind="images" height={hasTwoColumns ? 180 : 120} />}
          <Text role="heading" variant="pageTitle" isCentered={isIllustrated}>
            {title}
          </Text>
          {description !== '' && (
            <Text color="textSecondary" isCentered={isIllustrated}>
              {description}
            </Text>
          )}
        </View>
        <View style={styles.column}>
          <View style={styles.content}>{children}</View>
          {!isFooterPinned && footerView}
        </View>
      </ScrollView>
      {isFooterPinned && footerView}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { alignItems: 'flex-end', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: SIZES.roundButton },
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  columns: { flexDirection: 'row', alignItems: 'center' },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.lg + SPACING.xs },
  illustratedIntroduction: { alignItems: 'center', paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
