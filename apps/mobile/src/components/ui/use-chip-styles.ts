import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

const CHIP_MARGIN = 3;

/** A wrapping group of chips, each inside a touch target that includes the gap around it. */
export const useChipStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHIP_MARGIN },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    padding: CHIP_MARGIN,
  },
  chip: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.text },
}));
