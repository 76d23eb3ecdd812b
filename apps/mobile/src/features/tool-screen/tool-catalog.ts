import { isVideoFormat } from '@pixmill/contract/formats';
import { MAX_BATCH_SIZE } from '@pixmill/contract/limits';
import { TOOL_IDS, type ToolId } from '@pixmill/contract/tools';
import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Repeat from 'lucide-react-native/icons/repeat';
import Scaling from 'lucide-react-native/icons/scaling';
import Shrink from 'lucide-react-native/icons/shrink';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import type { InputFile } from '@/features/picker/input-file';
import type { MediaKind } from '@/services/picker-service';

interface ToolDescriptor {
  icon: LucideIcon;
  mediaKind: MediaKind;
  maxInputCount: number;
}

export const TOOL_CATALOG: Record<ToolId, ToolDescriptor> = {
  convert: { icon: Repeat, mediaKind: 'image', maxInputCount: MAX_BATCH_SIZE },
  compress: { icon: Shrink, mediaKind: 'image', maxInputCount: MAX_BATCH_SIZE },
  resize: { icon: Scaling, mediaKind: 'image', maxInputCount: MAX_BATCH_SIZE },
  pdf: { icon: FileText, mediaKind: 'image', maxInputCount: MAX_BATCH_SIZE },
  ai_edit: { icon: WandSparkles, mediaKind: 'image', maxInputCount: 1 },
  text_to_image: { icon: Sparkles, mediaKind: 'image', maxInputCount: 0 },
  video_gif: { icon: Clapperboard, mediaKind: 'video', maxInputCount: 1 },
  editor: { icon: PenTool, mediaKind: 'image', maxInputCount: 1 },
};

/** Returns the tools that take all of `inputs` in one job. */
export function listAcceptingTools(inputs: readonly Pick<InputFile, 'format'>[]): ToolId[] {
  return TOOL_IDS.filter((toolId) => {
    const { mediaKind, maxInputCount } = TOOL_CATALOG[toolId];
    return (
      inputs.length <= maxInputCount && inputs.every(({ format }) => isVideoFormat(format) === (mediaKind === 'video'))
    );
  });
}
