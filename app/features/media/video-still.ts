import type { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

export interface VideoStill {
  /** The first frame, upright. */
  still: Parameters<typeof ImageManipulator.manipulate>[0];
  durationMs: number;
}

export async function stillOf(uri: string): Promise<VideoStill> {
  const player = createVideoPlayer(null);
  try {
    const loaded = new Promise<number>((resolve, reject) => {
      player.addListener('sourceLoad', ({ duration }) => resolve(duration));
      player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
    });
    const [seconds] = await Promise.all([loaded, player.replaceAsync(uri)]);
    const [still] = await player.generateThumbnailsAsync(0);
    if (!still) throw new Error('The video has no frame');
    return { still, durationMs: Math.round(seconds * 1000) };
  } finally {
    player.release();
  }
}
