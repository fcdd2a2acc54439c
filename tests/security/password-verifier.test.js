import { renderHook } from '@testing-library/react-native';

import { createPasswordVerifier, matchesPasswordVerifier, savePasswordVerifier } from '@/security/password-verifier';
import { useUpdatePasswordVerifier } from '@/security/use-update-password-verifier';
import { ServicesContext } from '@/services/services-context';

import { createFakeStorage } from '../../dev/fakes/fake-storage';

test('one password gives a different hash each time', async () => {
  const [first, second] = await Promise.all([createPasswordVerifier('password'), createPasswordVerifier('password')]);

  expect(first.hash).not.toBe(second.hash);
});

test('a composed and a decomposed accent are the same password', async () => {
  const secureStorage = createFakeStorage();
  await savePasswordVerifier(secureStorage, await createPasswordVerifier('caf\u00e9'));

  expect(await matchesPasswordVerifier(secureStorage, 'cafe\u0301')).toBe(true);
});

test('after a password change only the new password matches', async () => {
  const secureStorage = createFakeStorage();
  await savePasswordVerifier(secureStorage, await createPasswordVerifier('old password'));
  const wrapper = ({ children }) => <ServicesContext value={{ secureStorage }}>{children}</ServicesContext>;
  const { result } = await renderHook(useUpdatePasswordVerifier, { wrapper });

  await result.current('new password');

  expect(await matchesPasswordVerifier(secureStorage, 'new password')).toBe(true);
  expect(await matchesPasswordVerifier(secureStorage, 'old password')).toBe(false);
});
