import { PATIENTLY, usePhoneAndServer } from './phone';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const phone = usePhoneAndServer();

test('a phone reads a formatted mail and replies to it', async () => {
  const bo = await phone.otherPerson('Bo Berg', 'bo');
  await phone.signUp('Ada Lind', 'ada');
  const draft = { to: 'ada@eme.test', cc: '', subject: 'Trip', body: '- **boots**', attachments: [] };
  expect(await bo.mail.drafts.send('new', draft)).toEqual({ ok: true });
  fireEvent.press(await screen.findByText('Mail'));
  fireEvent.press(await screen.findByText('Other'));
  fireEvent.press(await screen.findByLabelText(/^Bo Berg, Trip/, {}, PATIENTLY));
  await waitFor(() => expect(screen.getByText('boots')).toHaveStyle({ fontWeight: '700' }), PATIENTLY);

  fireEvent.press(screen.getByText('Reply'));
  await phone.type('Message', 'Packed');
  await phone.press('Send');
  await waitFor(() => expect(bo.mail.mailbox.list('other')).toMatchObject([{ subject: 'Re: Trip' }]), PATIENTLY);
});
