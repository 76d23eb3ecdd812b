import type { ServerTool } from '@pixmill/contract/tools';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useRememberedOptionsStore = create<Partial<Record<ServerTool, unknown>>>()(
  persist(() => ({}), { name: 'remembered-options', version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

/** Returns the choices last submitted in `tool`, or undefined if there are none that match `schema`. */
export function getRememberedOptions<Options>(tool: ServerTool, schema: z.ZodType<Options>): Options | undefined {
  return schema.safeParse(useRememberedOptionsStore.getState()[tool]).data;
}

/** Stores the fields of `options` that `schema` lists; the schema is the allowlist of what a tool remembers. */
export function rememberOptions(tool: ServerTool, schema: z.ZodType, options: unknown): void {
  useRememberedOptionsStore.setState({ [tool]: schema.safeParse(options).data });
}
