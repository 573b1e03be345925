import { PATIENTLY, usePhoneAndServer } from './phone';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const phone = usePhoneAndServer();

test('a phone reads a formatted mail and replies to it', async () => {
  const bo = await phone.otherPerson('Bo Berg', 'bo');
  await phone.signUp('Ada Lind', 'ada');
  const draft = {
    to: 'ada@eme.test',
    cc: '',
    subject: 'Trip',
    html: '<ul><li><b>boots</b></li></ul>',
    attachments: [],
  };
  expect(await bo.mail.drafts.send('new', draft)).toMatchObject({ ok: true });
  fireEvent.press(await screen.findByText('Mail'));
  fireEvent.press(await screen.findByText('Other'));
  fireEvent.press(await screen.findByLabelText(/^Bo Berg, Trip/, {}, PATIENTLY));
  await waitFor(() => expect(screen.getByText('boots')).toHaveStyle({ fontWeight: '700' }), PATIENTLY);

  fireEvent.press(screen.getByText('Reply'));
  const editor = await screen.findByLabelText('Message', {}, PATIENTLY);
  fireEvent(editor, 'changeHtml', {
    nativeEvent: { value: '<html>\n<p>12. mai</p>\n<br>\n<p><b>Packed</b></p>\n</html>' },
  });
  await phone.press('Send');
  await waitFor(() => expect(bo.mail.mailbox.list('other')).toMatchObject([{ subject: 'Re: Trip' }]), PATIENTLY);
  const { html } = await bo.mail.bodies.get(bo.mail.mailbox.list('other')[0].id);
  expect(html).toContain('<div>12. mai<br><br><b>Packed</b></div>');
});
