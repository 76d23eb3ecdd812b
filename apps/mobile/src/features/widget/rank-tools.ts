import type { ToolId } from '@pixmill/contract/tools';

export type UsageByTool = Partial<Record<ToolId, { count: number; lastUsed: number }>>;

const SHORTCUT_COUNT = 4;
/** The order of tools that have never been used. */
const DEFAULT_ORDER: readonly ToolId[] = [
  'convert',
  'compress',
  'resize',
  'pdf',
  'editor',
  'ai_edit',
  'text_to_image',
  'video_gif',
];
const UNUSED = { count: 0, lastUsed: 0 };

/** Returns the widget's tools, by use count and then by last use. */
export function rankTools(usageByTool: UsageByTool): ToolId[] {
  return DEFAULT_ORDER.map((toolId, index) => ({ toolId, index, ...(usageByTool[toolId] ?? UNUSED) }))
    .sort((a, b) => b.count - a.count || b.lastUsed - a.lastUsed || a.index - b.index)
    .slice(0, SHORTCUT_COUNT)
    .map(({ toolId }) => toolId);
}
