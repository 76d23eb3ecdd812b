import { TOOL_IDS, type ToolId } from '@pixmill/contract/tools';
import { useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Backdrop } from '@/components/layout/backdrop';
import { PageTitle, TabScreen } from '@/components/layout/tab-screen';
import { useIsTablet } from '@/components/layout/use-is-tablet';
import { IconButton } from '@/components/ui/icon-button';
import { UnsavedEditList } from '@/features/editor/unsaved-edit-list';
import { QuotaChip } from '@/features/quota/quota-chip';
import { SPACING } from '@/theme/tokens';

import { HistoryButton } from './history-button';
import { ToolCard } from './tool-card';

const FEATURED_COUNT = 2;
const MAX_WIDTH = 1000;
/** Below this window width, in points at the user's font size, a tool's name needs a whole row. */
const MIN_GRID_WIDTH = 260;

function splitIntoRows(toolIds: ToolId[], columnCount: number): ToolId[][] {
  const rowCount = Math.ceil(toolIds.length / columnCount);
  return Array.from({ length: rowCount }, (_, index) => toolIds.slice(index * columnCount, (index + 1) * columnCount));
}

function useToolRows(): ToolId[][] {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  if (width / fontScale < MIN_GRID_WIDTH) return splitIntoRows([...TOOL_IDS], 1);
  const columnCount = isTablet && fontScale < 1.3 ? 3 : 2;
  return [TOOL_IDS.slice(0, FEATURED_COUNT), ...splitIntoRows(TOOL_IDS.slice(FEATURED_COUNT), columnCount)];
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useToolRows();
  return (
    <TabScreen backdrop={<Backdrop />} maxWidth={MAX_WIDTH}>
      <View>
        <View style={styles.header}>
          <View style={styles.quota}>
            <QuotaChip />
          </View>
          <HistoryButton />
          <IconButton icon={Settings2} label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
        </View>
        <PageTitle title={t('common.appName')} />
      </View>
      <UnsavedEditList />
      <View style={styles.grid}>
        {rows.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((toolId) => (
              <ToolCard key={toolId} toolId={toolId} />
            ))}
          </View>
        ))}
      </View>
    </TabScreen>
  );
}

const GRID_GAP = SPACING.sm + 2;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  quota: { flex: 1, alignItems: 'flex-start' },
  grid: { gap: GRID_GAP },
  row: { flexDirection: 'row', gap: GRID_GAP },
});
