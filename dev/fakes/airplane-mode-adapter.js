import { AxiosError } from 'axios';

/** Wraps an axios adapter so that requests fail, in flight too, while `connectivity` is offline. */
export function createAirplaneModeAdapter(adapter, connectivity) {
  return (config) =>
    new Promise((resolve, reject) => {
      const rejectRequest = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      if (!connectivity.isOnline()) {
        rejectRequest();
        return;
      }
      const unsubscribe = connectivity.subscribe((isOnline) => {
        if (!isOnline) {
          rejectRequest();
        }
      });
      adapter(config).then(resolve, reject).finally(unsubscribe);
    });
}
