import { PATIENTLY, usePhoneAndServer } from './phone';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

const phone = usePhoneAndServer();

test('a phone is pointed at a server, signs up and chats, with its keys in the secure store', async () => {
  const bo = await phone.otherPerson('Bo Berg', 'bo');
  await phone.signUp('Ada Lind', 'ada');
  await phone.press('New chat');
  await phone.type('Search people', 'bo');
  fireEvent.press(await screen.findByRole('checkbox', {}, PATIENTLY));
  await phone.press('Start chat');
  await phone.type('Message', 'hello from a phone');
  await phone.press('Send');

  await waitFor(() => expect(bo.chat.chats.table.all()[0]?.latest?.content.text).toBe('hello from a phone'), PATIENTLY);
  void bo.chat.outbound.send(bo.chat.chats.table.all()[0].id, { kind: 'text', text: 'hello back' });
  expect(await screen.findByText('hello back', {}, PATIENTLY)).toBeOnTheScreen();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^device-keys\.\w+$/),
    expect.any(String),
    {
      keychainAccessible: 'this-device-only',
    },
  );
});
