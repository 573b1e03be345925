import { PATIENTLY, usePhoneAndServer } from './phone';
import { readFileSync } from 'node:fs';
import { sourceOfBytes } from '@eme/client/core/files';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { File, Paths } from './file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const phone = usePhoneAndServer();

test('a phone pages through an album, sends a file, and hands one to the share sheet', async () => {
  const bo = await phone.otherPerson('Bo Berg', 'bo');
  await phone.signUp('Ada Lind', 'ada');
  await phone.press('New chat');
  await phone.type('Search people', 'bo');
  fireEvent.press(await screen.findByRole('checkbox', {}, PATIENTLY));
  await phone.press('Start chat');

  const picked = new File(Paths.cache, 'plan.pdf');
  picked.create();
  picked.open().writeBytes(Buffer.from('the plan'));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: picked.uri, name: 'plan.pdf' }] });
  await phone.press('Attach');
  await phone.press('File');
  await screen.findByLabelText('Remove attachment, plan.pdf', {}, PATIENTLY);
  await phone.press('Send');
  const chatOfBo = () => bo.chat.chats.table.all()[0];
  await waitFor(() => expect(chatOfBo()?.latest?.content.file.name).toBe('plan.pdf'), PATIENTLY);
  expect(picked.exists).toBe(false);

  await phone.press(/^Save plan\.pdf/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENTLY);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([readFileSync(uri, 'utf8'), mimeType]).toEqual(['the plan', 'application/octet-stream']);

  const photo = { kind: 'photo', mime: 'image/jpeg', source: sourceOfBytes(new Uint8Array(9)) };
  await bo.media.sendAlbum(chatOfBo().id, [photo, photo]);
  await phone.press('Photo, 1 of 2');
  await phone.press('Next');
  expect(await screen.findByText('2 of 2', {}, PATIENTLY)).toBeOnTheScreen();
});
