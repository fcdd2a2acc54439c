import { push } from '@/services/native/push';

test('register reports that push is unavailable', async () => {
  await expect(push.register()).resolves.toEqual({ status: 'unavailable' });
});
