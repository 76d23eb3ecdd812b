export const SERVER_TOOLS = ['convert', 'compress', 'resize', 'pdf', 'ai_edit', 'text_to_image', 'video_gif'] as const;
export const TOOL_IDS = [...SERVER_TOOLS, 'editor'] as const;

export type ServerTool = (typeof SERVER_TOOLS)[number];
export type ToolId = (typeof TOOL_IDS)[number];

const UNIT_COSTS: Record<ToolId, number> = {
  convert: 1,
  compress: 1,
  resize: 1,
  pdf: 1,
  ai_edit: 5,
  text_to_image: 5,
  video_gif: 1,
  editor: 0,
};

/** Returns the quota units that `tool` costs for `inputCount` files. A tool without an input is charged once. */
export function computeUnitCost(tool: ToolId, inputCount: number): number {
  return UNIT_COSTS[tool] * Math.max(1, inputCount);
}

export function isAiTool(tool: ToolId): boolean {
  return tool === 'ai_edit' || tool === 'text_to_image';
}

export function isToolId(value: string): value is ToolId {
  return TOOL_IDS.some((toolId) => toolId === value);
}
