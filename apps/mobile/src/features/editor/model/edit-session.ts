import { z } from 'zod';

import { inputFileSchema } from '@/features/picker/input-file';

import { applyOperations, type Composition, type Operation, operationSchema } from './operations';

export const editSessionSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  /** The session's own copy of the input. It is only ever read. */
  source: inputFileSchema.extend({ width: z.int().positive(), height: z.int().positive() }),
  /** A reduced, upright copy of the source for display. */
  previewPath: z.string(),
  hasTransparency: z.boolean(),
  operations: z.array(operationSchema),
  /** The operations from this index on are undone and can be redone. */
  appliedCount: z.int().nonnegative(),
  /** The value of `appliedCount` at the last export, while those operations are still in the list. */
  exportedCount: z.int().nonnegative().optional(),
});

export type EditSession = z.infer<typeof editSessionSchema>;

/** Appends `operation` and drops the operations that were undone. */
export function appendOperation(session: EditSession, operation: Operation): EditSession {
  const { operations, appliedCount, exportedCount } = session;
  return {
    ...session,
    operations: [...operations.slice(0, appliedCount), operation],
    appliedCount: appliedCount + 1,
    exportedCount: exportedCount !== undefined && exportedCount <= appliedCount ? exportedCount : undefined,
  };
}

export function canUndo(session: EditSession): boolean {
  return session.appliedCount > 0;
}

export function canRedo(session: EditSession): boolean {
  return session.appliedCount < session.operations.length;
}

export function undoOperation(session: EditSession): EditSession {
  return canUndo(session) ? { ...session, appliedCount: session.appliedCount - 1 } : session;
}

export function redoOperation(session: EditSession): EditSession {
  return canRedo(session) ? { ...session, appliedCount: session.appliedCount + 1 } : session;
}

export function markExported(session: EditSession): EditSession {
  return { ...session, exportedCount: session.appliedCount };
}

export function hasUnsavedEdits({ appliedCount, exportedCount }: EditSession): boolean {
  return appliedCount > 0 && appliedCount !== exportedCount;
}

export function composeSession({ source, operations, appliedCount }: EditSession): Composition {
  return applyOperations(source, operations.slice(0, appliedCount));
}

export function discardOperations(session: EditSession): EditSession {
  return { ...session, operations: [], appliedCount: 0, exportedCount: undefined };
}
