import type { InputFile } from '@/features/picker/input-file';

import { useEditorActivity } from '../editor-activity';
import { type EditSession, hasUnsavedEdits } from '../model/edit-session';
import { createEditorStore, type EditorStore } from '../state/editor-store';
import { createSession, deleteSession, listSessions, type SessionServices, storeSession } from './session-storage';

/** A new picture, or the id of a stored session. */
export type SessionOrigin = InputFile | string;

export interface OpenSession {
  /** Rejects if the picture cannot be copied or decoded. */
  store: Promise<EditorStore>;
  /** Deletes the session's files, unless it has unsaved edits. */
  close(): Promise<void>;
}

interface OpenSessionOptions {
  services: SessionServices;
  origin: SessionOrigin;
  createId: () => string;
  /** Called when a write fails after one that succeeded. The edits stay in memory, and the next write repeats them. */
  onWriteError: () => void;
}

async function loadSession(services: SessionServices, sessionId: string): Promise<EditSession> {
  const session = (await listSessions(services)).find(({ id }) => id === sessionId);
  if (!session) throw new Error(`sessionId ${sessionId} has no readable record`);
  return session;
}

/** Opens a session and writes each change of it to the database, in order, so that it survives a killed app. */
export function openSession({ services, origin, createId, onWriteError }: OpenSessionOptions): OpenSession {
  const isStored = typeof origin === 'string';
  const sessionId = isStored ? origin : createId();
  useEditorActivity.setState(({ openSessionIds }) => ({ openSessionIds: [...openSessionIds, sessionId] }));
  let writeQueue = Promise.resolve();
  let hasWriteFailed = false;

  async function writeSession(store: EditorStore, session: EditSession): Promise<void> {
    // A newer session is already queued.
    if (store.getState().session !== session) return;
    try {
      await storeSession(services, session);
      hasWriteFailed = false;
    } catch {
      if (!hasWriteFailed) onWriteError();
      hasWriteFailed = true;
    }
  }

  async function createPersistedStore(): Promise<EditorStore> {
    const initialSession = await (isStored
      ? loadSession(services, sessionId)
      : createSession(services, sessionId, origin));
    const store = createEditorStore(initialSession, createId);
    store.subscribe(({ session }, previous) => {
      if (session !== previous.session) writeQueue = writeQueue.then(() => writeSession(store, session));
    });
    return store;
  }

  const pendingStore = createPersistedStore();
  return {
    store: pendingStore,
    async close() {
      const store = await pendingStore.catch(() => undefined);
      await writeQueue;
      const isKept = store ? hasUnsavedEdits(store.getState().session) : isStored;
      // `deleteOrphanDirectories` removes what a failed deletion leaves.
      if (!isKept) await deleteSession(services, sessionId).catch(() => undefined);
      useEditorActivity.setState(({ openSessionIds }) => {
        const closedIndex = openSessionIds.indexOf(sessionId);
        return { openSessionIds: openSessionIds.filter((_id, index) => index !== closedIndex) };
      });
    },
  };
}
