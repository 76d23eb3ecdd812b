import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Projection } from '../model/projection';
import { type EditorState, type EditorStore, getProjection } from './editor-store';

export const EditorContext = createContext<EditorStore | undefined>(undefined);

export function useEditorStore(): EditorStore {
  const store = use(EditorContext);
  if (!store) throw new Error('useEditorStore requires an EditorContext provider');
  return store;
}

export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditorStore(), selectValue);
}

export function useProjection(): Projection {
  const inputs = useEditorState(
    useShallow(({ composition, viewport, canvas, mode }) => ({ composition, viewport, canvas, mode })),
  );
  return useMemo(() => getProjection(inputs), [inputs]);
}
