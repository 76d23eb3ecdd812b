import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import type { PickerSource } from '@/services/picker-service';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { SourceTiles } from './source-tiles';
import type { ToolInputs } from './use-tool-inputs';

/** The last tile of a strip, with its sheet of sources. Renders nothing while the batch is full. */
export function AddInputTile({ inputs }: { inputs: ToolInputs }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isBatch = inputs.maxCount > 1;
  if (isBatch && inputs.files.length >= inputs.maxCount) return null;
  const label = isBatch ? t('picker.add') : t('picker.replace');

  function pickFiles(source: PickerSource): void {
    setIsSheetOpen(false);
    void inputs.pickFiles(source);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        disabled={inputs.isImporting}
        onPress={() => setIsSheetOpen(true)}
        style={styles.tile}
      >
        {inputs.isImporting ? (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        ) : (
          <Icon icon={isBatch ? Plus : RefreshCw} />
        )}
      </Touchable>
      <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <SourceTiles inputs={inputs} onPick={pickFiles} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 52,
    height: 52,
    margin: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surface,
  },
}));
