import { expect, it } from 'vitest';

import { parseReleaseApiUrl } from './parse-release-api-url';

it('removes the trailing slash of an HTTPS address', () => {
  expect(parseReleaseApiUrl('https://api.example.com:8443/')).toBe('https://api.example.com:8443');
});

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://', 'https://user:secret@example.com'])(
  'refuses %j',
  (value) => {
    expect(() => parseReleaseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
  },
);
