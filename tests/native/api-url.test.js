import { resolveApiUrl } from '@/services/native/api-url';

test('a debug build defaults to the local development server', () => {
  expect(resolveApiUrl({ configuredUrl: undefined, isDebugBuild: true })).toBe('http://localhost:8000');
});

test('a debug build accepts an http URL', () => {
  expect(resolveApiUrl({ configuredUrl: 'http://mac.local:8000', isDebugBuild: true })).toBe('http://mac.local:8000');
});

test('a trailing slash is removed', () => {
  expect(resolveApiUrl({ configuredUrl: 'https://example.com/', isDebugBuild: false })).toBe('https://example.com');
});

test.each([undefined, '', 'http://example.com'])('a release build rejects %p', (configuredUrl) => {
  expect(() => resolveApiUrl({ configuredUrl, isDebugBuild: false })).toThrow('API_URL must be an https URL');
});
