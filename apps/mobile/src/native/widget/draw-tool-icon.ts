import type { ToolId } from '@pixmill/contract/tools';
import type { LucideIconData } from 'lucide-react-native';
import { __iconData as clapperboard } from 'lucide-react-native/icons/clapperboard';
import { __iconData as fileText } from 'lucide-react-native/icons/file-text';
import { __iconData as penTool } from 'lucide-react-native/icons/pen-tool';
import { __iconData as repeat } from 'lucide-react-native/icons/repeat';
import { __iconData as scaling } from 'lucide-react-native/icons/scaling';
import { __iconData as shrink } from 'lucide-react-native/icons/shrink';
import { __iconData as sparkles } from 'lucide-react-native/icons/sparkles';
import { __iconData as wandSparkles } from 'lucide-react-native/icons/wand-sparkles';

import { SIZES } from '@/theme/tokens';

const ICONS: Record<ToolId, LucideIconData> = {
  convert: repeat,
  compress: shrink,
  resize: scaling,
  pdf: fileText,
  ai_edit: wandSparkles,
  text_to_image: sparkles,
  video_gif: clapperboard,
  editor: penTool,
};

/** Returns the tool's icon as SVG text, because a widget cannot render React Native views. */
export function drawToolIcon(toolId: ToolId, color: string): string {
  const elements = ICONS[toolId].node.map(([tagName, attributes]) => {
    const attributeTexts = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return `<${tagName} ${attributeTexts.join(' ')}/>`;
  });
  const stroke = `stroke="${color}" stroke-width="${SIZES.iconStroke}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" ${stroke}>${elements.join('')}</svg>`;
}
