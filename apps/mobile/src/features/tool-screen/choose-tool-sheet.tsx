import { isVideoFormat } from '@pixmill/contract/formats';
import type { ToolId } from '@pixmill/contract/tools';
import { StackActions, useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { type InputFile, sumSizeBytes } from '@/features/picker/input-file';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';

import { listAcceptingTools, TOOL_CATALOG } from './tool-catalog';

const MAX_THUMBNAIL_COUNT = 3;

function InputSummary({ inputs }: { inputs: InputFile[] }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { files } = useServices();
  return (
    <View style={styles.summary}>
      {inputs
        .slice(0, MAX_THUMBNAIL_COUNT)
        .map(({ id, path, format }) =>
          isVideoFormat(format) ? (
            <Thumbnail key={id} uri={undefined} fallbackIcon={Clapperboard} size={52} />
          ) : (
            <Thumbnail key={id} uri={files.getUri(path)} size={52} />
          ),
        )}
      <View style={styles.summaryTexts}>
        <Text weight="500" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.3}>
          {inputs.length === 1 ? inputs[0]?.name : t('common.fileCount', { count: inputs.length })}
        </Text>
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {formatBytes(sumSizeBytes(inputs))}
        </Text>
      </View>
    </View>
  );
}

interface ChooseToolSheetProps {
  inputs: InputFile[];
  isOpen: boolean;
  onClose: () => void;
  /** Notices about the files, shown above them. */
  children?: ReactNode;
}

/** Lists the tools that accept `inputs`, and opens the chosen one with them selected. */
export function ChooseToolSheet({ inputs, isOpen, onClose, children }: ChooseToolSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTool(toolId: ToolId): void {
    onClose();
    // A push leaves a form that is already open for the same tool untouched.
    navigation.dispatch(StackActions.push(toolId, { inputs }));
  }

  return (
    <Sheet title={t('picker.chooseTool')} isOpen={isOpen} onClose={onClose}>
      {children}
      {inputs.length > 0 && (
        <View>
          <InputSummary inputs={inputs} />
          <Divider />
          {listAcceptingTools(inputs).map((toolId) => (
            <ListRow
              key={toolId}
              aria-label={t(`tools.${toolId}.name`)}
              icon={TOOL_CATALOG[toolId].icon}
              title={t(`tools.${toolId}.name`)}
              description={t(`tools.${toolId}.summary`)}
              onPress={() => openTool(toolId)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.lg },
  summaryTexts: { flex: 1, paddingStart: SPACING.sm },
});
