import { waitFor } from '@testing-library/react-native';

import { itemAdded } from '@/store/outbox-slice';
import { openStore } from '@/store/store';

import { createFakeStorage } from '../../dev/fakes/fake-storage';

test('a queued item reaches storage without a flush', async () => {
  const storage = createFakeStorage();
  const { store } = await openStore(storage);

  store.dispatch(itemAdded({ id: 'item-1' }));

  await waitFor(() => expect(storage.entries.get('persist:root')).toContain('item-1'), { timeout: 1_000 });
});

test('a failed read rejects and overwrites nothing', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

  await expect(openStore(storage)).rejects.toThrow('I/O error');
  expect(await storage.getAllKeys()).toEqual([]);
});
