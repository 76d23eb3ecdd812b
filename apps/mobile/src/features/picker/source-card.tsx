import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoStackArtwork } from '@/components/artwork/photo-stack-artwork';
import { useIsTablet } from '@/components/layout/use-is-tablet';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { SourceTiles } from './source-tiles';
import type { ToolInputs } from './use-tool-inputs';

interface SourceCardProps {
  inputs: ToolInputs;
  /** Fills a screen that has no options below the card. */
  isFullHeight?: boolean;
}

/** Stands in the preview's position until there is an input, and offers Photos, Files and Camera. */
export function SourceCard({ inputs, isFullHeight }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const phoneArtworkHeight = isFullHeight ? 128 : 108;
  const kind = inputs.maxCount > 1 ? 'images' : inputs.mediaKind;
  return (
    <Card style={(isFullHeight || isTablet) && styles.fullHeight}>
      <View style={[styles.introduction, isTablet && styles.tabletIntroduction]}>
        <PhotoStackArtwork kind={kind} height={isTablet ? 180 : phoneArtworkHeight} />
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {t(`picker.emptyTitle.${kind}`)}
        </Text>
        <Text variant="label" color="textSecondary" isCentered>
          {t(`picker.emptyDescription.${kind}`)}
        </Text>
      </View>
      {inputs.isImporting ? (
        <View aria-busy style={styles.importing}>
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
          <Text variant="label" color="textSecondary">
            {t('picker.importing')}
          </Text>
        </View>
      ) : (
        <SourceTiles inputs={inputs} onPick={(source) => void inputs.pickFiles(source)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingBottom: SPACING.xs },
  tabletIntroduction: { paddingVertical: 2 * SPACING.xxl },
  title: { marginTop: SPACING.sm },
  importing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, minHeight: 67 },
});
