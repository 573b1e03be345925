import { PATIENTLY, usePhoneAndServer } from './phone';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { App } from '@/App';
import { CookieBrowser } from '../../tests/support/cookie-browser';

const phone = usePhoneAndServer('tests/support/social-server.ts');

test("a phone offers its server's social login, and comes back from it by a deep link", async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    const browser = new CookieBrowser();
    const page = await browser.follow(url, /\/interaction\//);
    return { type: 'success', url: await browser.follow(`${page}?name=ada`, new RegExp(`^${returnUrl}`)) };
  });
  render(<App />);
  await phone.type('Server address', phone.serverUrl());
  const field = screen.getByLabelText('Server address');
  fireEvent(field, 'change', { nativeEvent: { text: phone.serverUrl() } });
  expect(screen.queryByText(/Continue with/)).toBeNull();
  fireEvent(field, 'endEditing');

  await phone.press(/^Continue with .?Fjord ID/);
  await phone.type('Handle', 'ada');
  await phone.press('Create account');
  expect(await screen.findByText('No chats yet', {}, PATIENTLY)).toBeOnTheScreen();
});
