import { isVideoFormat } from '@pixmill/contract/formats';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SelectableThumbnail } from '@/components/ui/selectable-thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/services/services-context';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES } from '@/theme/tokens';

import type { InputFile } from './input-file';
import type { ToolInputs } from './use-tool-inputs';

/** A thumbnail with its remove button. */
export function InputTile({ file, inputs }: { file: InputFile; inputs: ToolInputs }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const isVideo = isVideoFormat(file.format);
  return (
    <View style={styles.tile}>
      <SelectableThumbnail
        uri={isVideo ? undefined : files.getUri(file.path)}
        fallbackIcon={isVideo ? Clapperboard : undefined}
        label={file.name}
        isSelected={file.id === inputs.selectedFile?.id}
        onPress={() => inputs.selectFile(file.id)}
      />
      <Touchable
        aria-label={t('picker.remove', { name: file.name })}
        onPress={() => inputs.removeFile(file.id)}
        style={styles.removeTarget}
      >
        <View style={styles.removeBadge}>
          <Icon icon={X} size={12} color="surface" />
        </View>
      </Touchable>
    </View>
  );
}

/** The part of the remove button's touch target that lies outside the thumbnail, which leaves its centre free. */
export const REMOVE_OVERHANG = SIZES.touchTarget - 28;

const useStyles = createThemedStyles((colors) => ({
  tile: { paddingTop: REMOVE_OVERHANG, paddingEnd: REMOVE_OVERHANG, marginEnd: 6 - REMOVE_OVERHANG },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    justifyContent: 'flex-end',
    paddingStart: 8,
    paddingBottom: 8,
  },
  removeBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.capsule,
    backgroundColor: colors.text,
  },
}));
