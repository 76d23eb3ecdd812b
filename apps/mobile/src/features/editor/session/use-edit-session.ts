import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useServices } from '@/services/services-context';

import type { EditorStore } from '../state/editor-store';
import { openSession, type SessionOrigin } from './open-session';

type SessionResult = { status: 'open'; store: EditorStore } | { status: 'failed'; error: unknown };

/** Keeps the session of `origin` open while the component is mounted. */
export function useEditSession(origin: SessionOrigin | undefined): SessionResult | { status: 'empty' | 'opening' } {
  const { t } = useTranslation();
  const services = useServices();
  const [settled, setSettled] = useState<{ origin: SessionOrigin; result: SessionResult }>();
  const reportWriteError = useEffectEvent(() => showToast(t('editor.writeFailed'), 'error'));

  useEffect(() => {
    if (origin === undefined) return;
    let isCurrent = true;
    const session = openSession({
      services,
      origin,
      createId: () => services.device.createId(),
      onWriteError: () => reportWriteError(),
    });
    session.store.then(
      (store) => isCurrent && setSettled({ origin, result: { status: 'open', store } }),
      (error: unknown) => isCurrent && setSettled({ origin, result: { status: 'failed', error } }),
    );
    return () => {
      isCurrent = false;
      void session.close();
    };
  }, [services, origin]);

  if (origin === undefined) return { status: 'empty' };
  return settled?.origin === origin ? settled.result : { status: 'opening' };
}
