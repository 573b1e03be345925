import { PATIENTLY, usePhoneAndServer } from './phone';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as WebRTC from 'react-native-webrtc';
import { client } from '@/core/client';
import { StandInRtc } from '../../tests/calls/stand-in-rtc';

const phone = usePhoneAndServer();

test('a phone rings, leads to Settings when the microphone is denied, switches speaker and camera, and releases what it captured', async () => {
  const bo = await phone.otherPerson('Bo Berg', 'bo');
  await phone.signUp('Ada Lind', 'ada');
  const ada = client.session;
  await act(async () => {
    await bo.relations.setStance(ada.core.userId, 'open');
    await ada.relations.setStance(bo.core.userId, 'open');
  });
  await waitFor(() => expect(bo.relations.friendIds.getState().size).toBe(1), PATIENTLY);
  const { value: conversationId } = await bo.chat.start([ada.people.profiles.get(ada.core.userId)]);
  const caller = bo.calls.join({ room: { conversationId }, kind: 'video' }, new StandInRtc());

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  const asked = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  WebRTC.mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'SecurityError' });
  await phone.press('Answer');
  expect(InCallManager.startRingtone).toHaveBeenCalled();
  await phone.press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await phone.press('Close');

  const captured = [];
  const standIn = new StandInRtc();
  WebRTC.RTCPeerConnection.mockImplementation((configuration) => standIn.connect(configuration));
  WebRTC.mediaDevices.getUserMedia.mockImplementation(async () => {
    captured.push(new WebRTC.MediaStream([{ addEventListener() {} }]));
    return captured.at(-1);
  });
  await phone.press('Answer');
  await waitFor(() => expect(screen.UNSAFE_getAllByType('RTCView')).toHaveLength(2), PATIENTLY);
  const bluetooth = Platform.OS === 'android' ? ['android.permission.BLUETOOTH_CONNECT'] : undefined;
  expect(asked.mock.lastCall).toEqual(bluetooth);

  await phone.press('Turn the speaker off');
  await phone.press('Turn the speaker on');
  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[false], [null]]);
  await phone.press('Switch camera');
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType('RTCView').at(-1).props).toMatchObject({ zOrder: 1, mirror: false }),
  );
  expect(WebRTC.mediaDevices.getUserMedia.mock.lastCall[0].video.facingMode).toBe('environment');

  await phone.press('Hang up');
  await waitFor(() => expect(caller.isOver).toBe(true), PATIENTLY);
  expect(captured.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  expect(InCallManager.stop.mock.calls).toHaveLength(InCallManager.start.mock.calls.length);
});
