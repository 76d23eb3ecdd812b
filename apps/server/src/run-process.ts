import type { Stop } from './repeat';
import { StartupError } from './startup-error';

/**
 * Runs `start` as the whole process: a `StartupError` is printed as one line, and SIGTERM or SIGINT stops it cleanly.
 * Repeated signals are ignored, because npm forwards the SIGINT that the terminal has already sent.
 */
export async function runProcess(start: () => Promise<Stop>): Promise<void> {
  const signalReceived = new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
    // A supervised worker must not outlive an API that was killed.
    process.on('disconnect', resolve);
  });
  try {
    const stop = await start();
    await signalReceived;
    await stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
