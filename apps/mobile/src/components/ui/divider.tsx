import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';

export function Divider({ startInset = 0 }: { startInset?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginStart: startInset, backgroundColor: colors.separator }} />;
}
