import { isImageInputFormat } from '@pixmill/contract/formats';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { JobOutput } from '@/features/jobs/job';
import { isolateText } from '@/i18n/formatters';

import { canSaveToPhotos } from './output-formats';
import type { OutputExport } from './use-output-export';

interface SingleOutputActionsProps {
  output: JobOutput;
  outputExport: OutputExport;
  onUseAsInput: (outputs: JobOutput[]) => void;
  /** Called before each action. */
  onAction: () => void;
}

/** The actions that the screen applies to a whole batch, for the selected file alone. */
export function SingleOutputActions({
  output,
  outputExport,
  onUseAsInput,
  onAction,
}: SingleOutputActionsProps): ReactElement {
  const { t } = useTranslation();
  const actions = [
    {
      title: t('result.saveToPhotos'),
      icon: Download,
      run: outputExport.saveToPhotos,
      isAvailable: canSaveToPhotos(output),
    },
    { title: t('result.saveToFiles'), icon: FolderDown, run: outputExport.saveToFiles, isAvailable: true },
    {
      title: t('result.useAsInput'),
      icon: CornerDownRight,
      run: onUseAsInput,
      isAvailable: isImageInputFormat(output.format),
    },
  ];
  return (
    <View>
      <Text variant="label" color="textSecondary" numberOfLines={2}>
        {t('result.onlyFile', { name: isolateText(output.name) })}
      </Text>
      {actions
        .filter(({ isAvailable }) => isAvailable)
        .map(({ title, icon, run }) => (
          <ListRow
            key={title}
            title={title}
            icon={icon}
            accessory={null}
            onPress={() => {
              onAction();
              run([output]);
            }}
          />
        ))}
    </View>
  );
}
