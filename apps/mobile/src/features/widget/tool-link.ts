import { isToolId, type ToolId } from '@pixmill/contract/tools';

const TOOL_LINK_PATTERN = /^app:\/\/tool(?:\/([^?#]*?))?\/?(?:[?#].*)?$/i;

export function createToolLink(toolId: ToolId): string {
  return `app://tool/${toolId}`;
}

/** Returns the tool that `url` names, 'home' for a tool link with an unknown id, or undefined for any other link. */
export function parseToolLink(url: string): ToolId | 'home' | undefined {
  const match = TOOL_LINK_PATTERN.exec(url);
  if (!match) return undefined;
  const toolId = match[1] ?? '';
  return isToolId(toolId) ? toolId : 'home';
}
