import { pressButton, pressTab } from './actions';

/** Goes from Clients to Maya Okafor's tab `tabName`. */
export async function navigateToClientTab(tabName) {
  await pressButton(/^Maya Okafor/);
  await pressTab(new RegExp(`^${tabName}`));
}
