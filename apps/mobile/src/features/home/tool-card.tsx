import type { ToolId } from '@pixmill/contract/tools';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTablet } from '@/components/layout/use-is-tablet';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TOOL_CATALOG } from '@/features/tool-screen/tool-catalog';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { FeaturedArtwork } from './featured-artwork';

export function ToolCard({ toolId }: { toolId: ToolId }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const name = t(`tools.${toolId}.name`);
  const summary = t(`tools.${toolId}.summary`);
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={summary}
      onPress={() => navigation.navigate(toolId)}
      style={[styles.card, isTablet && styles.tabletCard]}
    >
      {toolId === 'convert' || toolId === 'compress' ? (
        <FeaturedArtwork tool={toolId} height={isTablet ? 184 : 114} />
      ) : (
        <IconTile icon={TOOL_CATALOG[toolId].icon} size={isTablet ? 48 : 36} />
      )}
      <View>
        <Text variant={isTablet ? 'heading' : 'body'} weight="600">
          {name}
        </Text>
        <Text variant={isTablet ? 'label' : 'caption'} color="textSecondary">
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + 2,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  tabletCard: { gap: SPACING.xl, paddingHorizontal: SPACING.lg + SPACING.xs, paddingVertical: SPACING.lg + SPACING.xs },
}));
