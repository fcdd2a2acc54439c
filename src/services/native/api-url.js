// Android reaches this address through `adb reverse`.
const DEVELOPMENT_SERVER_URL = 'http://localhost:8000';

export function resolveApiUrl({ configuredUrl, isDebugBuild }) {
  if (!isDebugBuild && !configuredUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https URL in a release build; received ${JSON.stringify(configuredUrl)}.`);
  }
  return (configuredUrl || DEVELOPMENT_SERVER_URL).replace(/\/+$/, '');
}
