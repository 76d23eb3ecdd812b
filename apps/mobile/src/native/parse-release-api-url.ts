/** Returns `value` without a trailing slash. Throws unless it is an HTTPS address, so that no upload is unencrypted. */
export function parseReleaseApiUrl(value: string | undefined): string {
  if (!value || !/^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
