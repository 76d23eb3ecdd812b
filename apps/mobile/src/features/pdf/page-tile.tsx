import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import type { InputFile } from '@/features/picker/input-file';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

const THUMBNAIL_SIZE = 52;
const DRAG_DELAY_MS = 250;
/** The width of a tile with its selection ring and its margins. */
export const PAGE_TILE_WIDTH = THUMBNAIL_SIZE + 12;

interface PageTileProps {
  file: InputFile;
  pageIndex: number;
  pageCount: number;
  isSelected: boolean;
  onSelect: () => void;
  onDragStart: () => void;
}

/** A numbered page. It has no remove button of its own, which a finger would hit when it starts to drag. */
export function PageTile({
  file,
  pageIndex,
  pageCount,
  isSelected,
  onSelect,
  onDragStart,
}: PageTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { files } = useServices();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`${t('pdf.page', { number: pageIndex + 1, total: pageCount })}, ${file.name}`}
      aria-checked={isSelected}
      onPress={onSelect}
      onLongPress={onDragStart}
      delayLongPress={DRAG_DELAY_MS}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <Thumbnail uri={files.getUri(file.path)} size={THUMBNAIL_SIZE} />
      <View style={styles.number}>
        <Text variant="tab" color="onScrim" isCentered isNumeric>
          {formatNumber(pageIndex + 1)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    marginHorizontal: 2,
    marginVertical: SPACING.xs,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.field,
  },
  selectedRing: { borderColor: colors.text },
  number: {
    position: 'absolute',
    bottom: 5,
    start: 5,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.capsule,
    backgroundColor: colors.scrim,
  },
}));
