import { PATIENTLY, usePhoneAndServer } from './phone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { platform } from '@/core/platform/platform';

const phone = usePhoneAndServer();

test("a phone sets up a booking page, hands its link to the share sheet, and lists a guest's booking", async () => {
  await phone.signUp('Ada Lind', 'ada');
  fireEvent.press(screen.getByText('Meetings'));
  await phone.press('Set up booking page');
  await phone.type('Link name', 'Talk');
  await phone.press('Save');

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await phone.press('Share');
  const [[{ message: link }]] = share.mock.calls;
  expect(link).toMatch(/^http:.*\/book\/talk$/);

  const { slots } = await (await platform.fetch(`${link}/slots`, {})).json();
  const body = JSON.stringify({ start: slots.at(-1).start, guestName: 'Gus Holm', guestEmail: 'gus@example.org' });
  await act(() => platform.fetch(link, { method: 'POST', headers: { 'content-type': 'application/json' }, body }));
  await screen.findByText('gus@example.org', {}, PATIENTLY);
});
