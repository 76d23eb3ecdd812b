import type { ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** An inline error; renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
