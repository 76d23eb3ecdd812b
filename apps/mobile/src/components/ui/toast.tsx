import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles } from '@/theme/theme';
import { FLOATING_SHADOW, RADII, SIZES, SPACING } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';

type ToastType = 'success' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { success: 2500, error: 5000 };

/** Shows and announces `message`, replacing the visible toast. */
export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBody({ type, message }: { type: ToastType; message: string | undefined }): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.toast}>
      <Icon icon={type === 'success' ? CircleCheck : CircleAlert} color="surface" />
      <Text variant="label" weight="500" color="surface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody type="success" message={text1} />,
  error: ({ text1 }) => <ToastBody type="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: SIZES.sheetWidth,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
}));
