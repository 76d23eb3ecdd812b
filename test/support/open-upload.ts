import { randomUUID } from 'node:crypto';
import { type ClientRequest, type OutgoingHttpHeaders, request as createRequest } from 'node:http';

export const CLOSING_BOUNDARY = '\r\n--boundary--\r\n';

/** Sends the headers of an upload and of its file part. The caller writes the rest, or aborts. */
export function openUpload(
  url: string,
  headers: OutgoingHttpHeaders = {},
  disposition = 'name="file"; filename="photo.png"',
): ClientRequest {
  const request = createRequest(`${url}/uploads`, {
    method: 'POST',
    headers: { 'x-install-id': randomUUID(), 'content-type': 'multipart/form-data; boundary=boundary', ...headers },
  });
  // Destroying an unfinished request is reported as an error.
  request.on('error', () => undefined);
  request.write(`--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`);
  return request;
}
