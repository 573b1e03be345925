import { sourceOfBytes } from '@eme/client/core/files';
import toWav from 'audiobuffer-to-wav';
import type { VoiceFile } from './voice-file';

const SAMPLES_PER_SECOND = 16_000;

/** Browsers record Opus, which iOS cannot play, and not all of them can encode AAC. Mono WAV plays everywhere. */
export async function voiceFileOf(uri: string): Promise<VoiceFile> {
  const recorded = await (await fetch(uri)).arrayBuffer();
  const sound = await new OfflineAudioContext(1, 1, SAMPLES_PER_SECOND).decodeAudioData(recorded);
  const mono = new AudioBuffer({ length: sound.length, sampleRate: SAMPLES_PER_SECOND });
  mono.copyToChannel(sound.getChannelData(0), 0);
  return { mime: 'audio/wav', source: sourceOfBytes(new Uint8Array(toWav(mono))) };
}
