import axios from 'axios';

import { convertAxiosError } from '@/api/api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

export const formatAuthorization = (accessToken) => `Bearer ${accessToken}`;

function createAxiosInstance({ apiUrl, httpAdapter }) {
  return axios.create({ baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });
}

/**
 * A client for the routes that take no access token. It rejects with `ApiError`.
 *
 * @param {import('@/services/interfaces').Transport} transport
 */
export function createAnonymousApiClient(transport) {
  const apiClient = createAxiosInstance(transport);
  apiClient.interceptors.response.use(null, (error) => Promise.reject(convertAxiosError(error)));
  return apiClient;
}

/**
 * A client that sends the access token and repeats a request once, after a refresh, when the token is refused. It
 * rejects with `ApiError`.
 *
 * @param {import('@/services/interfaces').Transport} transport
 * @param {{ getAccessToken: () => string, refreshAccessToken: () => Promise<string> }} authSession
 */
export function createApiClient(transport, { getAccessToken, refreshAccessToken }) {
  const apiClient = createAxiosInstance(transport);

  apiClient.interceptors.request.use((config) => {
    config.headers.Authorization = formatAuthorization(getAccessToken());
    return config;
  });

  apiClient.interceptors.response.use(null, async (error) => {
    const apiError = convertAxiosError(error);
    if (apiError.code !== 'unauthorized' || error.config.isRepeated) {
      throw apiError;
    }
    // A slow 401 can arrive after another request has already replaced the token.
    if (error.config.headers.Authorization === formatAuthorization(getAccessToken())) {
      await refreshAccessToken();
    }
    return apiClient.request({ ...error.config, isRepeated: true });
  });

  return apiClient;
}
