import { useQuery } from '@tanstack/react-query';

import { API_URL } from '../preview/api-url';
import { createDevApi } from '../simulator/dev-api.mjs';

const devApi = createDevApi(API_URL);

export function useLogins() {
  return useQuery({ queryKey: ['logins'], queryFn: () => devApi.getLogins(), refetchInterval: false });
}

export function useAuthenticatorCodes() {
  return useQuery({ queryKey: ['authenticator-codes'], queryFn: () => devApi.getAuthenticatorCodes() });
}

export function useEmailedCodes() {
  return useQuery({ queryKey: ['emailed-codes'], queryFn: () => devApi.getEmailedCodes() });
}
