import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADII, SIZES, SPACING } from '@/theme/tokens';

import { InkPath } from '../canvas/ink-path';
import type { Signature } from '../model/marks';
import { MARK_COLORS } from '../model/pen';

interface SavedSignatureButtonProps {
  signature: Signature;
  onPress: () => void;
}

export function SavedSignatureButton({ signature, onPress }: SavedSignatureButtonProps): ReactElement {
  const { t } = useTranslation();
  const { strokes, strokeWidth, width, height } = signature;
  // At this size the line needs more weight, and the view box needs room for it.
  const margin = strokeWidth / 2;
  return (
    <Touchable aria-label={t('editor.signature.useSaved')} onPress={onPress} style={styles.button}>
      <Svg width="100%" height="100%" viewBox={`${-margin} ${-margin} ${width + 2 * margin} ${height + 2 * margin}`}>
        {strokes.map((points, index) => (
          <InkPath key={index} points={points} color={MARK_COLORS.navy} width={strokeWidth + margin} />
        ))}
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 128,
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm - 2,
    borderRadius: RADII.capsule,
    backgroundColor: COLORS.light.surface,
  },
});
