import { expect, it, vi } from 'vitest';

import type { TestServices } from '../../../../../../test/app/create-test-services';
import { createStorageWithInput } from '../../../../../../test/editor/create-storage';
import { markExported, undoOperation } from '../model/edit-session';
import { commitOperation, updateSession } from '../state/editor-store';
import { openSession, type OpenSession, type SessionOrigin } from './open-session';
import { deleteOrphanDirectories, listSessions, SourceTooLargeError } from './session-storage';

function openTestSession(
  services: TestServices,
  origin: SessionOrigin,
  onWriteError: () => void = () => undefined,
): OpenSession {
  return openSession({ services, origin, createId: () => 'session', onWriteError });
}

it('recovers the operations and the redo history of a session that was never closed', async () => {
  const { services, input } = await createStorageWithInput('quadrants.png');
  const store = await openTestSession(services, input).store;
  commitOperation(store, { type: 'rotate' });
  commitOperation(store, { type: 'flip' });
  updateSession(store, undoOperation);
  await expect.poll(() => listSessions(services)).toHaveLength(1);
  await services.files.deletePath('inputs');

  const { session } = (await openTestSession(services, 'session').store).getState();

  expect(session).toMatchObject({ operations: [{ type: 'rotate' }, { type: 'flip' }], appliedCount: 1 });
  expect((await services.files.listDirectory('edit-sessions/session')).sort()).toEqual(['preview.jpg', 'source.png']);
});

it('keeps a session that closes with unsaved edits', async () => {
  const { services, input } = await createStorageWithInput('quadrants.png');
  const session = openTestSession(services, input);
  commitOperation(await session.store, { type: 'rotate' });

  await session.close();

  expect(await listSessions(services)).toMatchObject([{ id: 'session', appliedCount: 1 }]);
});

it('deletes the record and the files of an exported session, but not its input', async () => {
  const { services, input } = await createStorageWithInput('quadrants.png');
  const session = openTestSession(services, input);
  commitOperation(await session.store, { type: 'rotate' });
  updateSession(await session.store, markExported);

  await session.close();

  expect(await listSessions(services)).toEqual([]);
  expect(await services.files.listDirectory('edit-sessions')).toEqual([]);
  expect(await services.files.listDirectory('inputs')).toEqual(['quadrants.png']);
});

it('reports a failing database once and keeps the edits in memory', async () => {
  const { services, input } = await createStorageWithInput('quadrants.png');
  services.editSessionRecords.putRecord = () => Promise.reject(new Error('disk full'));
  const onWriteError = vi.fn();
  const session = openTestSession(services, input, onWriteError);
  const store = await session.store;
  commitOperation(store, { type: 'rotate' });
  await expect.poll(() => onWriteError.mock.calls).toHaveLength(1);

  commitOperation(store, { type: 'flip' });
  await session.close();

  expect(onWriteError).toHaveBeenCalledTimes(1);
  expect(store.getState().session.appliedCount).toBe(2);
});

it('refuses a 200 MP picture before decoding it', async () => {
  const { services, input } = await createStorageWithInput('quadrants.png');

  await expect(openTestSession(services, { ...input, width: 12_240, height: 16_320 }).store).rejects.toThrow(
    SourceTooLargeError,
  );
});

it('skips an unreadable record', async () => {
  const { services } = await createStorageWithInput('quadrants.png');
  await services.editSessionRecords.putRecord({ id: 'broken', value: '{"version":' });

  expect(await listSessions(services)).toEqual([]);
});

it('deletes only the directories that are neither open nor recorded', async () => {
  const { services, input } = await createStorageWithInput('quadrants.png');
  for (const name of ['open', 'recorded', 'orphan'])
    await services.files.copyFile(input.path, `edit-sessions/${name}/source.png`);
  await services.editSessionRecords.putRecord({ id: 'recorded', value: '{}' });

  await deleteOrphanDirectories(services, () => ['open']);

  expect((await services.files.listDirectory('edit-sessions')).sort()).toEqual(['open', 'recorded']);
});
