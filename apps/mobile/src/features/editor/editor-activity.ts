import { create } from 'zustand';

interface EditorActivity {
  /** The sessions that a mounted Editor screen holds. */
  openSessionIds: string[];
  /** Increases when a stored session is deleted outside the Editor, so that every list reads the records again. */
  deletionCount: number;
}

export const useEditorActivity = create<EditorActivity>(() => ({ openSessionIds: [], deletionCount: 0 }));
