import { createStore } from 'zustand';

import type { DeviceService, Unsubscribe } from '@/services/device-service';

import { waitForCallback } from './abort';

/** Tracks connectivity and suspension, and measures time that excludes suspension. */
export class DeviceMonitor {
  private readonly store = createStore(() => ({ isConnected: true, isForeground: true, resumeCount: 0 }));

  observeDevice(device: DeviceService): Unsubscribe {
    const unsubscribeFromConnectivity = device.subscribeToConnectivity((isConnected) =>
      this.store.setState({ isConnected }),
    );
    const unsubscribeFromForeground = device.subscribeToForeground((isForeground) =>
      this.store.setState((state) => ({
        isForeground,
        resumeCount: state.resumeCount + (isForeground && !state.isForeground ? 1 : 0),
      })),
    );
    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
    };
  }

  /** Calls `listener` when the connection is lost, or at once if there is none. */
  subscribeToDisconnect(listener: () => void): Unsubscribe {
    if (!this.store.getState().isConnected) listener();
    return this.store.subscribe(({ isConnected }) => {
      if (!isConnected) listener();
    });
  }

  /** Returns a function that tells whether the app has been in the background at any time since this call. */
  trackSuspension(): () => boolean {
    const initialResumeCount = this.store.getState().resumeCount;
    return () => {
      const { isForeground, resumeCount } = this.store.getState();
      return !isForeground || resumeCount !== initialResumeCount;
    };
  }

  async waitForForeground(signal: AbortSignal): Promise<void> {
    if (this.store.getState().isForeground) return;
    await waitForCallback(signal, (resolve) =>
      this.store.subscribe(({ isForeground }) => {
        if (isForeground) resolve();
      }),
    );
  }

  /** Calls `listener` after each `intervalMs` spent in the foreground, with the total so far. */
  setForegroundInterval(intervalMs: number, listener: (elapsedMs: number) => void): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let elapsedMs = 0;
    let remainingMs = intervalMs;
    let resumedAt = 0;

    const resume = (): void => {
      resumedAt = Date.now();
      timer = setTimeout(() => {
        elapsedMs += intervalMs;
        remainingMs = intervalMs;
        resume();
        listener(elapsedMs);
      }, remainingMs);
    };
    const pause = (): void => {
      clearTimeout(timer);
      remainingMs = Math.max(0, remainingMs - (Date.now() - resumedAt));
    };

    if (this.store.getState().isForeground) resume();
    const unsubscribe = this.store.subscribe(({ isForeground }, previousState) => {
      if (isForeground !== previousState.isForeground) (isForeground ? resume : pause)();
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }
}
