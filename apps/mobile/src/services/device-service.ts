export type Unsubscribe = () => void;

export interface DeviceService {
  /** Calls `listener` with the current state and on each change. Makes no network request. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Returns the ISO 3166 code of the device's region. */
  getRegionCode(): string | undefined;
  /** Returns the layout direction with which the app started. */
  getLayoutDirection(): 'ltr' | 'rtl';
  /** Stores `direction` and reloads the app. */
  reloadWithLayoutDirection(direction: 'ltr' | 'rtl'): Promise<void>;
  /** Applies the theme to system views. `colorScheme` is undefined while the theme follows the system. */
  applyAppearance(appearance: { colorScheme: 'light' | 'dark' | undefined; backgroundColor: string }): void;
  hideSplashScreen(): void;
  getAppVersion(): string;
  createUuid(): string;
  /** Returns a random id that is safe in a path. */
  createId(): string;
}
