import { INSTALL_ID_HEADER } from '@pixmill/contract/tasks';
import { createStore } from 'zustand';

import type { Services } from './services';

const INSTALL_ID_KEY = 'install-id';
const ACCESS_TOKEN_KEY = 'access-token';

interface IdentityState {
  /** False until secure storage has been read. */
  isLoaded: boolean;
  accessToken: string | undefined;
}

/** The install id and the access token, both kept in secure storage. */
export class ApiIdentity {
  readonly store = createStore<IdentityState>(() => ({ isLoaded: false, accessToken: undefined }));
  private readonly services: Pick<Services, 'device' | 'secureStorage'>;
  private installIdPromise: Promise<string> | undefined;

  constructor(services: Pick<Services, 'device' | 'secureStorage'>) {
    this.services = services;
  }

  /** Reads secure storage once and returns the install id. A failed read is repeated by the next call. */
  load(): Promise<string> {
    this.installIdPromise ??= this.readStorage().catch((error: unknown) => {
      this.installIdPromise = undefined;
      throw error;
    });
    return this.installIdPromise;
  }

  async getHeaders(): Promise<Record<string, string>> {
    const installId = await this.load();
    const { accessToken } = this.store.getState();
    return { [INSTALL_ID_HEADER]: installId, ...(accessToken && { authorization: `Bearer ${accessToken}` }) };
  }

  async setAccessToken(accessToken: string): Promise<void> {
    await this.load();
    await this.services.secureStorage.setItem(ACCESS_TOKEN_KEY, accessToken);
    this.store.setState({ accessToken });
  }

  async clearAccessToken(): Promise<void> {
    await this.load();
    this.store.setState({ accessToken: undefined });
    await this.services.secureStorage.deleteItem(ACCESS_TOKEN_KEY);
  }

  private async readStorage(): Promise<string> {
    const { device, secureStorage } = this.services;
    const [storedInstallId, accessToken] = await Promise.all([
      secureStorage.getItem(INSTALL_ID_KEY),
      secureStorage.getItem(ACCESS_TOKEN_KEY),
    ]);
    const installId = storedInstallId ?? device.createUuid();
    if (storedInstallId === null) await secureStorage.setItem(INSTALL_ID_KEY, installId);
    this.store.setState({ isLoaded: true, accessToken: accessToken ?? undefined });
    return installId;
  }
}
