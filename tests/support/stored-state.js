import { openAccount } from '@/auth/open-account';

import { ACCOUNT_ID } from './test-environment';

/** Opens the default account's stored state as a launch does, applies `actions`, and returns the result. */
export async function updateStoredState(services, actions = []) {
  const account = await openAccount(services, { tokens: { accountId: ACCOUNT_ID }, onEnd: () => {} });
  actions.forEach((action) => account.store.dispatch(action));
  await account.close();
  return account.store.getState();
}

export const readStoredState = (services) => updateStoredState(services);
