import { localise } from '../../src/i18n';
import { openStores } from '../../src/stores';
import { usePhone, useSystem } from '../phone';
import { TEST_LOGIN } from '../server/testLogin';
import { services } from '../services';
import { setupActions, type FamilyOptions } from '../setUpFamily';

export const relaunch = () => location.reload();

export function erasePhone() {
  localStorage.clear();
  relaunch();
}

/** As on a real phone, the Keychain stays. */
export async function reinstall() {
  await services.storage.clear();
  usePhone.setState({ screenTime: undefined });
  relaunch();
}

/** Stops the app and sets a family up in its storage. It shows after `relaunch`. */
export async function storeFamily(options: FamilyOptions = {}, login = TEST_LOGIN) {
  useSystem.setState({ running: false });
  usePhone.setState({
    subscription: 'trial',
    online: true,
    accessError: null,
    monitoringFails: false,
  });
  useSystem.subscribe(({ alert }) => alert?.answer(true));

  const { language, shield } = localise(services.locale);
  const stores = await openStores(services, language, shield);
  const session = await stores.api.auth.signIn(login);
  await stores.saved.erase();
  const profile = { language, ...options.profile };
  for (const action of setupActions(stores, session, { ...options, profile })) await action();
}

// The browser tests drive the phone through these.
Object.assign(window, { simulator: { storeFamily, phone: usePhone, system: useSystem } });
