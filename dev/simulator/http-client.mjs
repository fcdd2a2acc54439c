import axios from 'axios';

/** An axios instance that resolves to the response body, and whose errors name the request and the API's error. */
export function createHttpClient(apiUrl, headers = {}) {
  const http = axios.create({ baseURL: apiUrl, headers, proxy: false });
  http.interceptors.response.use(
    (response) => response.data,
    (error) => {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      const { method, url } = error.config;
      const details = error.response ? `${error.status} ${JSON.stringify(error.response.data)}` : error.code;
      const message = `${method.toUpperCase()} ${url} failed: ${details}`;
      throw Object.assign(new Error(message), { status: error.status, code: error.response?.data.code });
    },
  );
  return http;
}
