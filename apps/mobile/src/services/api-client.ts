import { type Account, accountSchema } from '@pixmill/contract/account';
import { type Quota, quotaSchema } from '@pixmill/contract/quota';
import {
  type StartTaskRequest,
  type StartTaskResponse,
  startTaskResponseSchema,
  type TaskStatus,
  taskStatusSchema,
  uploadResponseSchema,
} from '@pixmill/contract/tasks';
import { type AxiosInstance, type AxiosRequestConfig, create as createAxios } from 'axios';
import type { z } from 'zod';

import { ApiError, hasErrorCode, mapRequestError } from './api-error';
import { ApiIdentity } from './api-identity';
import type { DownloadRequest } from './file-service';
import type { Services } from './services';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiServices = Pick<Services, 'apiUrl' | 'device' | 'files' | 'secureStorage'>;
type Transfer = Pick<DownloadRequest, 'signal' | 'onProgress'>;
type Send<Result> = (headers: Record<string, string>) => Promise<Result>;

function parseBody<Body>(schema: z.ZodType<Body>, data: unknown): Body {
  const result = schema.safeParse(data);
  if (!result.success) throw new ApiError('INTERNAL', `response body is invalid: ${result.error.message}`);
  return result.data;
}

/** The server's routes, on the app's one axios instance. A failed request rejects with `ApiError`. */
export class ApiClient {
  readonly identity: ApiIdentity;
  private readonly services: ApiServices;
  private readonly http: AxiosInstance;

  constructor(services: ApiServices) {
    this.services = services;
    this.identity = new ApiIdentity(services);
    this.http = createAxios({ baseURL: services.apiUrl, timeout: REQUEST_TIMEOUT_MS });
  }

  /** Sends a request with the identity headers and returns the response body. A 401 clears the access token. */
  sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    return this.sendWithIdentity(async (headers) => {
      const response = await this.http.request<unknown>({ ...config, headers: { ...headers, ...config.headers } });
      return response.data;
    });
  }

  async getAccount(signal?: AbortSignal): Promise<Account> {
    return parseBody(accountSchema, await this.sendRequest({ url: '/me', signal }));
  }

  async deleteAccount(): Promise<void> {
    await this.sendRequest({ method: 'DELETE', url: '/me' });
  }

  async submitPurchase(receipt: string): Promise<Account> {
    const body = await this.sendRequest({ method: 'POST', url: '/me/purchases', data: { receipt } });
    return parseBody(accountSchema, body);
  }

  async getQuota(signal?: AbortSignal): Promise<Quota> {
    return parseBody(quotaSchema, await this.sendInstallRequest({ url: '/quota', signal }));
  }

  /** Returns the id of the draft task. Has no timeout: the caller's timeout excludes the time spent suspended. */
  uploadFile(path: string, mimeType: string, { signal, onProgress }: Transfer): Promise<string> {
    return this.retryAsAnonymous(async () => {
      const body = await this.sendRequest({
        method: 'POST',
        url: '/uploads',
        data: await this.services.files.createUploadBody(path, mimeType),
        // Without this header axios treats React Native's FormData as URL-encoded; the platform adds the boundary.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal,
        // React Native can report more bytes than the total.
        onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(1, progress)),
      });
      return parseBody(uploadResponseSchema, body).taskId;
    });
  }

  async startTask(data: StartTaskRequest): Promise<StartTaskResponse> {
    return parseBody(startTaskResponseSchema, await this.sendInstallRequest({ method: 'POST', url: '/tasks', data }));
  }

  async getTask(taskId: string, waitMs: number, signal: AbortSignal): Promise<TaskStatus> {
    const body = await this.sendInstallRequest({ url: `/tasks/${taskId}`, params: { waitMs }, signal });
    return parseBody(taskStatusSchema, body);
  }

  async deleteTask(taskId: string): Promise<void> {
    await this.sendInstallRequest({ method: 'DELETE', url: `/tasks/${taskId}` });
  }

  /** Streams an output to storage, which axios cannot do. Also rejects with `StorageFullError`. */
  async downloadOutput(outputUrl: string, destinationPath: string, transfer: Transfer): Promise<void> {
    // Appending anything but a path to the origin could send the access token to another host.
    if (!outputUrl.startsWith('/')) throw new ApiError('INTERNAL', `outputUrl ${outputUrl} is not a path`);
    const { apiUrl, files } = this.services;
    await this.retryAsAnonymous(() =>
      this.sendWithIdentity((headers) =>
        files.downloadFile({ url: apiUrl + outputUrl, headers, destinationPath, ...transfer }),
      ),
    );
  }

  private sendInstallRequest(config: AxiosRequestConfig): Promise<unknown> {
    return this.retryAsAnonymous(() => this.sendRequest(config));
  }

  /** Tasks and the anonymous quota belong to the install, so their requests outlive an expired token. */
  private async retryAsAnonymous<Result>(send: () => Promise<Result>): Promise<Result> {
    try {
      return await send();
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHORIZED')) throw error;
      return send();
    }
  }

  private async sendWithIdentity<Result>(send: Send<Result>): Promise<Result> {
    const headers = await this.identity.getHeaders();
    try {
      return await send(headers);
    } catch (cause) {
      const error = mapRequestError(cause);
      if (hasErrorCode(error, 'UNAUTHORIZED')) await this.clearRejectedToken(headers.authorization);
      throw error;
    }
  }

  /** A late 401 for an earlier token must not end a newer session. */
  private async clearRejectedToken(rejectedAuthorization: string | undefined): Promise<void> {
    const { authorization } = await this.identity.getHeaders();
    if (authorization !== undefined && authorization === rejectedAuthorization) await this.identity.clearAccessToken();
  }
}
