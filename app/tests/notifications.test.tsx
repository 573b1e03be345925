import { PATIENTLY, usePhoneAndServer } from './phone';
import { readdirSync } from 'node:fs';
import { sourceOfBytes } from '@eme/client/core/files';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { client } from '@/core/client';
import { phoneSystem } from './phone-system';

const phone = usePhoneAndServer();
const eventually = (check) => waitFor(check, PATIENTLY);
const isAndroid = Platform.OS === 'android';

const textsIn = (widget) => widget.props.children.map(({ props }) => props.text);
function widgetTexts() {
  if (isAndroid) return textsIn(requestWidgetUpdate.mock.lastCall[0].renderWidget());
  const { emoji, label } = createWidget.mock.results[0].value.updateSnapshot.mock.lastCall[0];
  return [emoji, label];
}

test('a phone lists a chat once, takes a watch’s reply once, shows a photo, and keeps the widget on the mood', async () => {
  const bo = await phone.otherPerson('Bo Berg', 'bo');
  await phone.signUp('Ada Lind', 'ada');
  const ada = client.session;
  await act(() => ada.relations.setStance(bo.core.userId, 'open'));
  const { value: chatId } = await bo.chat.start([ada.people.profiles.get(ada.core.userId)]);

  await act(async () => phoneSystem.moveApp('background'));
  for (const text of ['one', 'two']) await bo.chat.outbound.send(chatId, { kind: 'text', text });
  await eventually(() => expect(Notifications.listed.get(chatId)?.content.body).toBe('one\ntwo'));
  const request = Notifications.listed.get(chatId);
  expect(request.content).toMatchObject({ title: 'Bo Berg (2)', threadIdentifier: chatId, categoryIdentifier: 'chat' });
  expect(request.trigger).toEqual(isAndroid ? { channelId: 'alerts' } : null);
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('chat', [
    expect.objectContaining({ buttonTitle: 'Reply', textInput: expect.any(Object) }),
    expect.objectContaining({ buttonTitle: 'Mark as read', options: { opensAppToForeground: false } }),
  ]);

  // Android gives one response to both the listener and the background task.
  const response = { actionIdentifier: 'reply', userText: 'from my wrist', notification: { request } };
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => listener(response));
  await act(async () => (isAndroid ? defineTask.mock.lastCall[1]({ data: response }) : listener(response)));
  await act(() => ada.chat.outbound.send(chatId, { kind: 'text', text: 'last' }));
  await eventually(() => expect(bo.chat.chats.table.get(chatId).latest.content.text).toBe('last'));
  expect(bo.chat.chats.table.get(chatId).unread).toBe(2);
  expect(Notifications.listed.size).toBe(0);

  await act(async () => phoneSystem.moveApp('active'));
  const photo = { kind: 'photo', mime: 'image/png', source: sourceOfBytes(new Uint8Array(600_000).fill(7)) };
  await act(() => ada.media.send(chatId, photo));
  await act(async () => listener({ actionIdentifier: 'default', notification: { request } }));
  await screen.findByText('from my wrist', {}, PATIENTLY);
  const plainFolder = `${Paths.cache.uri}/plain`;
  await eventually(() => expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain(plainFolder));
  await eventually(() => expect(bo.chat.chats.table.get(chatId).latest.content.kind).toBe('photo'));

  await act(() => ada.blurbs.mood.set({ emoji: '🌞', label: 'Outside' }));
  await eventually(() => expect(widgetTexts()).toEqual(['🌞', 'Outside']));
  if (isAndroid) {
    const renderWidget = jest.fn();
    await registerWidgetTaskHandler.mock.lastCall[0]({ renderWidget });
    expect(textsIn(renderWidget.mock.lastCall[0])).toEqual(['🌞', 'Outside']);
  } else expect(createWidget).toHaveBeenCalledWith('Mood', expect.stringContaining('VStack'));

  await act(() => client.signOut({ erase: false }));
  await eventually(() => expect(widgetTexts()).toEqual(['💭', 'Set a mood in the app']));
  await eventually(() => expect(readdirSync(plainFolder)).toEqual([]));
});
