import type { Dimensions } from '@pixmill/contract/resize';

import type { EditSession } from '@/features/editor/model/edit-session';
import type { Point } from '@/features/editor/model/geometry';
import type { Operation } from '@/features/editor/model/operations';

/** Returns a session without files, in which all of `operations` are applied. */
export function createTestSession(dimensions: Dimensions, operations: Operation[] = []): EditSession {
  return {
    version: 1,
    id: 'session',
    source: { id: 'input', path: 'source.jpg', name: 'photo.jpg', format: 'jpg', sizeBytes: 1, ...dimensions },
    previewPath: 'preview.jpg',
    hasTransparency: false,
    operations,
    appliedCount: operations.length,
  };
}

export function createStrokeOperation(points: Point[], width = 4): Operation {
  return { type: 'putMark', params: { mark: { kind: 'stroke', id: 'stroke', color: '#FFFFFF', width, points } } };
}
