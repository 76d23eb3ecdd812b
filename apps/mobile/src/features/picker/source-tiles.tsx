import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, ActionTileRow } from '@/components/ui/action-tile';
import type { PickerSource } from '@/services/picker-service';

import type { ToolInputs } from './use-tool-inputs';

const SOURCE_ICONS = { library: Images, files: Folder, camera: Camera };

function listSources({ mediaKind, deniedSource }: ToolInputs): PickerSource[] {
  return mediaKind === 'video' && deniedSource ? ['files'] : ['library', 'files', 'camera'];
}

export function SourceTiles({
  inputs,
  onPick,
}: {
  inputs: ToolInputs;
  onPick: (source: PickerSource) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionTileRow>
      {listSources(inputs).map((source) => (
        <ActionTile
          key={source}
          icon={SOURCE_ICONS[source]}
          label={t(`picker.sources.${source}`)}
          isOnSurface
          onPress={() => onPick(source)}
        />
      ))}
    </ActionTileRow>
  );
}
