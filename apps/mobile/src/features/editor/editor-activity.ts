import { create } from 'zustand';

interface EditorActivity {
  /** True while an Editor screen is focused. The app must make no network request during that time. */
  isOpen: boolean;
  /** The sessions that a mounted Editor screen holds. */
  openSessionIds: string[];
}

export const useEditorActivity = create<EditorActivity>(() => ({ isOpen: false, openSessionIds: [] }));
