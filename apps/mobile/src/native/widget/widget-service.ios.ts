import type { ToolId } from '@pixmill/contract/tools';
import { createWidget } from 'expo-widgets';

import { arrangeShortcuts } from '@/features/widget/widget-content';
import type { WidgetService } from '@/services/widget-service';
import { COLORS } from '@/theme/tokens';

import { IosWidget } from './ios-widget';

/** The name in app.config.js. */
const WIDGET_NAME = 'ToolsWidget';
const COLUMN_COUNT = 2;

const SYMBOL_NAMES = {
  convert: 'repeat',
  compress: 'arrow.down.right.and.arrow.up.left',
  resize: 'arrow.up.left.and.arrow.down.right',
  pdf: 'doc.text',
  ai_edit: 'wand.and.stars',
  text_to_image: 'sparkles',
  video_gif: 'film',
  editor: 'pencil.tip.crop.circle',
} as const satisfies Record<ToolId, string>;

export function createWidgetService(): WidgetService {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    async updateWidget(content) {
      const rows = arrangeShortcuts(content, COLUMN_COUNT).map((row) =>
        row.map(({ toolId, label, url }) => ({ label, url, symbolName: SYMBOL_NAMES[toolId] })),
      );
      widget.updateSnapshot({ rows, colors: COLORS });
    },
  };
}
