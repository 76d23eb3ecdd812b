import { isRtlLanguage, type Language } from '@pixmill/contract/languages';

import { loadLocale } from '@/i18n/load-locale';
import type { WidgetContent, WidgetShortcut } from '@/services/widget-service';

import { rankTools, type UsageByTool } from './rank-tools';
import { createToolLink } from './tool-link';

/** Reads the locale directly, because Android also builds the widget while the app and i18next are not running. */
export function createWidgetContent(usageByTool: UsageByTool, language: Language): WidgetContent {
  const tools = loadLocale(language).tools as Record<WidgetShortcut['toolId'], { name: string }>;
  return {
    shortcuts: rankTools(usageByTool).map((toolId) => ({
      toolId,
      label: tools[toolId].name,
      url: createToolLink(toolId),
    })),
    isRtl: isRtlLanguage(language),
  };
}

/** Returns the shortcuts as rows in left-to-right order. A widget does not follow the app's layout direction. */
export function arrangeShortcuts({ shortcuts, isRtl }: WidgetContent, columnCount: number): WidgetShortcut[][] {
  return Array.from({ length: Math.ceil(shortcuts.length / columnCount) }, (_, rowIndex) => {
    const row = shortcuts.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return isRtl ? row.reverse() : row;
  });
}
