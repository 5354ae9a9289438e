import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { phone, saveSlice } from './phone';

/** Leaves the phone as it is after `user` has signed in. */
async function rememberUser({ token, userId, email, role }) {
  phone.keychain.set('session-token', token);
  await saveSlice('session', { user: { userId, email, role } });
}

/** Starts the whole app at a screen's address (see navigation/linking). After `screen.unmount()` it is a restart. */
export async function launchApp({ at = '', user, language = phone.language } = {}) {
  Object.assign(phone, { language, launchUrl: at ? `goldshop://app/${at}` : null });
  if (user) await rememberUser(user);
  render(<App />);
  await screen.findAllByRole('heading');
  // A press that comes before the first frame's effects have run does not navigate.
  await act(async () => {});
}

/** Presses a control once it is there and enabled. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

// Counted, because a failed check of an element formats it, which is slow on every try.
export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Goes through the sign-in screen, in English, with the code from the e-mail. */
export async function signInOnScreen(shop, email = 'customer@example.test') {
  await type('E-mail', email);
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', await shop.codeFor(email));
  await press('Continue');
  await waitFor(() => expect(screen.queryAllByLabelText('6-digit code').length).toBe(0));
}
