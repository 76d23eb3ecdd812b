import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createOperationsArbitrary } from '../../../../../../test/editor/arbitraries';
import { createTestSession } from '../../../../../../test/editor/create-session';
import {
  appendOperation,
  canRedo,
  composeSession,
  editSessionSchema,
  hasUnsavedEdits,
  markExported,
  redoOperation,
  undoOperation,
} from './edit-session';

const SOURCE = { width: 400, height: 300 };
const sessionArbitrary = createOperationsArbitrary(SOURCE).map((operations) => createTestSession(SOURCE, operations));
const ROTATED_SESSION = createTestSession(SOURCE, [{ type: 'rotate' }]);

it('returns to the source after undoing everything, and to the result after redoing everything', () => {
  fc.assert(
    fc.property(sessionArbitrary, (session) => {
      const undone = session.operations.reduce(undoOperation, session);
      expect(composeSession(undone)).toEqual(composeSession(createTestSession(SOURCE)));
      expect(session.operations.reduce(redoOperation, undone)).toEqual(session);
    }),
  );
});

it('survives serialization', () => {
  fc.assert(
    fc.property(
      sessionArbitrary,
      (session) => void expect(editSessionSchema.parse(JSON.parse(JSON.stringify(session)))).toEqual(session),
    ),
  );
});

it('drops the undone operations when a new one is appended', () => {
  const session = appendOperation(undoOperation(ROTATED_SESSION), { type: 'flip' });

  expect(session.operations).toEqual([{ type: 'flip' }]);
  expect(canRedo(session)).toBe(false);
});

it('has no unsaved edits after an export, or after undoing back to it', () => {
  const exported = markExported(ROTATED_SESSION);
  const edited = appendOperation(exported, { type: 'flip' });

  expect([ROTATED_SESSION, exported, edited, undoOperation(edited)].map(hasUnsavedEdits)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

it('has unsaved edits when another operation replaces the exported one', () => {
  const session = appendOperation(undoOperation(markExported(ROTATED_SESSION)), { type: 'flip' });

  expect(hasUnsavedEdits(session)).toBe(true);
});
