import { AI_TIMEOUT_MS, BYTES_PER_MB } from '@pixmill/contract/limits';
import OpenAI, { APIConnectionError, APIConnectionTimeoutError, APIError } from 'openai';

import { TaskError } from '../imaging/task-error';

/** Holds an incompressible 2048 x 2048 PNG in base64 twice over. */
const MAX_RESPONSE_BYTES = 48 * BYTES_PER_MB;
const REFUSAL_PATTERN = /moderation_blocked|content_policy_violation|blocked by .{0,100}guardrail/i;

function limitResponseSize(response: Response, signal: AbortSignal | undefined): Response {
  let receivedBytes = 0;
  const sizeLimit = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller): void {
      receivedBytes += chunk.byteLength;
      if (receivedBytes <= MAX_RESPONSE_BYTES) controller.enqueue(chunk);
      else controller.error(new TaskError('AI_UNAVAILABLE', `the response exceeds ${MAX_RESPONSE_BYTES} bytes`));
    },
  });
  // Node's fetch holds its signal weakly: after a garbage collection, an abort no longer reaches a stalled body.
  return new Response(response.body?.pipeThrough(sizeLimit, { signal }), response);
}

async function fetchModelResponse(input: string | URL | Request, init?: RequestInit): Promise<Response> {
  const response = limitResponseSize(await fetch(input, init), init?.signal ?? undefined);
  if (response.ok) return response;
  // The SDK discards a JSON error body that has no `error` key, such as FastAPI's `detail`.
  return Response.json({ error: { message: await response.text() } }, { status: response.status });
}

/** Creates a client for the server at `baseUrl`. Credentials are explicit, so the SDK takes none from `OPENAI_*`. */
export function createProtocolClient(baseUrl: string, apiKey: string | undefined): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key even for a server that checks none.
    apiKey: apiKey ?? 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    // A repeated request would occupy the model twice for one task.
    maxRetries: 0,
    timeout: AI_TIMEOUT_MS,
    logLevel: 'off',
    fetch: fetchModelResponse,
    // A redirect would send the user's photo to a host that the operator did not configure.
    fetchOptions: { redirect: 'error' },
  });
}

/** Classifies a failed request. Task errors are logged and a server can echo the prompt, so its text is left out. */
export function convertRequestError(error: unknown): TaskError {
  if (error instanceof TaskError) return error;
  if (error instanceof APIConnectionTimeoutError) {
    return new TaskError('TIMEOUT', `the model server did not respond within AI_TIMEOUT_MS ${AI_TIMEOUT_MS}`);
  }
  if (error instanceof APIConnectionError) {
    return new TaskError('AI_UNAVAILABLE', 'the connection to the model server failed', { cause: error.cause });
  }
  if (error instanceof APIError) {
    return REFUSAL_PATTERN.test(error.message)
      ? new TaskError('CONTENT_REFUSED', `the model server refused the request with status ${error.status}`)
      : new TaskError('AI_UNAVAILABLE', `the model server responded with status ${error.status}`);
  }
  return new TaskError('AI_UNAVAILABLE', 'the response of the model server is incomplete or malformed');
}
