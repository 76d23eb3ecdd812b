import { TOOL_IDS, type ToolId } from '@pixmill/contract/tools';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const toolUsageStateSchema = z.object({
  /** `lastUsed` is in milliseconds since the epoch. */
  usageByTool: z.partialRecord(z.enum(TOOL_IDS), z.object({ count: z.number(), lastUsed: z.number() })),
});

export const useToolUsageStore = create<z.infer<typeof toolUsageStateSchema>>()(
  persist(() => ({ usageByTool: {} }), {
    name: 'tool-usage',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState, state) => toolUsageStateSchema.safeParse(storedState).data ?? state,
  }),
);

export function recordToolUse(toolId: ToolId): void {
  useToolUsageStore.setState(({ usageByTool }) => ({
    usageByTool: { ...usageByTool, [toolId]: { count: (usageByTool[toolId]?.count ?? 0) + 1, lastUsed: Date.now() } },
  }));
}
