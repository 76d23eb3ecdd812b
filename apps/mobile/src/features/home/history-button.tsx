import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressRing } from '@/components/ui/progress-ring';
import { useActiveProgress } from '@/features/jobs/progress-store';
import { useFormatters } from '@/i18n/use-formatters';
import { SIZES } from '@/theme/tokens';

/** Its own component, so that progress re-renders this button and not the whole of Home. */
export function HistoryButton(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const progress = useActiveProgress();
  const label =
    progress === undefined ? t('common.tabs.History') : t('home.historyRunning', { percent: formatPercent(progress) });
  return (
    <IconButton icon={History} label={label} onPress={() => navigation.navigate('Tabs', { screen: 'History' })}>
      {progress !== undefined && (
        <View style={StyleSheet.absoluteFill}>
          <ProgressRing progress={progress} size={SIZES.roundButton} strokeWidth={3} />
        </View>
      )}
    </IconButton>
  );
}
