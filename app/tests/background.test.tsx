import { PATIENTLY, usePhoneAndServer } from './phone';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as WebRTC from 'react-native-webrtc';
import { client } from '@/core/client';
import { StandInRtc } from '../../tests/calls/stand-in-rtc';
import { phoneSystem } from './phone-system';

const phone = usePhoneAndServer();
const eventually = (check) => waitFor(check, PATIENTLY);
const moveApp = (state) => act(async () => phoneSystem.moveApp(state));
const listedText = (thread) => Notifications.listed.get(thread)?.content.body;
const [SPECIAL_USE, MICROPHONE, CAMERA] = [2 ** 30, 128, 64];
const serviceTypes = () => phoneSystem.service?.android.foregroundServiceTypes;

/** Ada has the phone, and has had a first message from her friend Bo. */
async function friends() {
  const bo = await phone.otherPerson('Bo Berg', 'bo');
  await phone.signUp('Ada Lind', 'ada');
  const ada = client.session;
  await act(() => ada.relations.setStance(bo.userId, 'open'));
  const { value: chatId } = await bo.chat.start([ada.people.profiles.get(ada.userId)]);
  const say = (text) => bo.chat.outbound.send(chatId, { kind: 'text', text });
  await say('hello');
  await eventually(() => expect(listedText(chatId)).toBe('hello'));
  await act(() => ada.chat.receipts.markRead(chatId));
  const loseSocket = () => act(async () => ada.core.connection.drop());
  return { ada, bo, chatId, say, loseSocket, lastAtBo: () => bo.chat.chats.table.get(chatId).latest.content.text };
}

async function android() {
  const { ada, bo, chatId, say, loseSocket } = await friends();

  // Without the service the wait before a new connection never ends.
  await moveApp('background');
  await loseSocket();
  await say('unheard');
  await phoneSystem.pause(1500);
  expect([phoneSystem.isFrozen(), listedText(chatId)]).toEqual([true, undefined]);
  await moveApp('active');
  await eventually(() => expect(listedText(chatId)).toBe('unheard'));

  await phone.press('Turn on');
  await phone.press('Stay connected');
  await phone.press('Open the list');
  await eventually(() => expect([serviceTypes(), phoneSystem.isBatteryLimited]).toEqual([[SPECIAL_USE], false]));

  await moveApp('background');
  await loseSocket();
  await say('heard');
  await eventually(() => expect(listedText(chatId)).toBe('unheard\nheard'));
  expect(ada.core.connection.isResting).toBe(true);

  // The alarm is set again each time that it rings, and not in a loop.
  const { alarmsSet } = phoneSystem;
  await act(() => phoneSystem.ringAlarm());
  await phoneSystem.pause(200);
  expect(phoneSystem.alarmsSet).toBe(alarmsSet + 1);

  // A call rings with no screen, and the service stands for the microphone and the camera until it ends.
  screen.unmount();
  const caller = bo.calls.join({ room: { conversationId: chatId }, kind: 'video' }, new StandInRtc());
  await eventually(() => expect(listedText('ring')).toBe('Incoming video call'));
  expect(InCallManager.startRingtone).toHaveBeenCalledWith('_DEFAULT_', expect.any(Array), 'default', 40);
  const standIn = new StandInRtc();
  WebRTC.RTCPeerConnection.mockImplementation((configuration) => standIn.connect(configuration));
  WebRTC.mediaDevices.getUserMedia.mockImplementation(async () => new WebRTC.MediaStream([{ addEventListener() {} }]));
  phone.open();
  await moveApp('active');
  await phone.press('Answer');
  await eventually(() => expect(serviceTypes()).toEqual([SPECIAL_USE, MICROPHONE, CAMERA]));
  expect(phoneSystem.alarm.trigger.timestamp).toBeGreaterThan(Date.now() + 6 * 3600_000);
  await eventually(() => expect(caller.state.getState().peers).toHaveLength(1));
  await act(async () => caller.hangUp());
  await eventually(() => expect(serviceTypes()).toEqual([SPECIAL_USE]));
  await phone.press('Close');

  await phone.press('Menu');
  await phone.press('Settings');
  await screen.findByText('At any time, also when the app is closed.', {}, PATIENTLY);
  fireEvent(screen.getByLabelText('Stay connected'), 'valueChange', false);
  await eventually(() => expect([phoneSystem.service, phoneSystem.alarm]).toEqual([undefined, undefined]));
  await screen.findByText('Only while the app is open.');

  fireEvent(screen.getByLabelText('Stay connected'), 'valueChange', true);
  await eventually(() => expect(serviceTypes()).toEqual([SPECIAL_USE]));
  await moveApp('background');
  screen.unmount();

  // After a reboot, the receiver's task loads the app afresh, with only what was stored.
  await client.stop();
  phoneSystem.service = undefined;
  await say('during the reboot');
  const rebooted = phone.loadAfresh();
  await phoneSystem.runHeadless('start-connection');
  await eventually(() => expect(listedText(chatId)).toContain('during the reboot'));
  expect(serviceTypes()).toEqual([SPECIAL_USE]);

  await rebooted.signOut({ erase: false });
  await eventually(() => expect([phoneSystem.service, phoneSystem.alarm]).toEqual([undefined, undefined]));
}

async function iOS() {
  const { ada, chatId, say, loseSocket, lastAtBo } = await friends();
  expect(registerTaskAsync).toHaveBeenCalledWith('catch-up', { minimumInterval: 15 });

  // The message is still waiting for a new connection when the app is left.
  await loseSocket();
  await act(() => ada.chat.outbound.send(chatId, { kind: 'text', text: 'on my way out' }));
  await moveApp('background');
  await eventually(() => expect(lastAtBo()).toBe('on my way out'));
  await eventually(() => expect(phoneSystem.isFrozen()).toBe(true));

  await loseSocket();
  await say('while suspended');
  await phoneSystem.pause(1500);
  expect(listedText(chatId)).toBeUndefined();
  const [, catchUp] = defineTask.mock.calls.find(([name]) => name === 'catch-up');
  await act(() => phoneSystem.holdDuring(catchUp));
  expect(listedText(chatId)).toBe('while suspended');

  // iOS runs the app from a watch's reply until the response is cleared, and by then the server has the reply.
  await loseSocket();
  const unsentWhenCleared = [];
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    unsentWhenCleared.push([ada.outbox.queued(chatId).length, ada.chat.chats.table.get(chatId).latest.content.text]);
    phoneSystem.release('response');
  });
  const [respond] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  const notification = { request: Notifications.listed.get(chatId) };
  phoneSystem.hold('response');
  await act(async () => respond({ actionIdentifier: 'reply', userText: 'from my wrist', notification }));
  await eventually(() => expect(unsentWhenCleared).toEqual([[0, 'from my wrist']]));
  await eventually(() => expect(lastAtBo()).toBe('from my wrist'));
}

if (Platform.OS === 'android')
  test(
    'with the service, a closed app is notified and rings, also after a reboot, and without it hears nothing',
    android,
  );
else test('iOS finishes sending when the app is left, catches up when woken, and sends a reply before it sleeps', iOS);
