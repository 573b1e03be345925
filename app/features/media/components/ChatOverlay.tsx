import { OpenViewer } from './OpenViewer';
import { VoicePlayer } from './VoicePlayer';

export const ChatOverlay = () => (
  <>
    <VoicePlayer />
    <OpenViewer />
  </>
);
