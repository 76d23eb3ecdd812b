import type { LaunchOptions } from '../e2e/support/launch-app';
import type { PreviewApp } from '../e2e/support/preview-app';
import type { Samples } from './samples';

export interface ScenarioContext {
  app: PreviewApp;
  samples: Samples;
  /** Waits until the screen is still, checks it, and writes `<variant>/<name>.png`. */
  captureScreen(name: string, options?: { ignoredRules: string[] }): Promise<void>;
}

/** One run of a fresh installation. Each file in `scenarios/` exports an array named `scenarios`. */
export interface Scenario {
  name: string;
  launchOptions?: Pick<LaunchOptions, 'apiUrl' | 'deniedPermissions' | 'isOffline' | 'launchUrl'>;
  run(context: ScenarioContext): Promise<void>;
}
