import type { VideoStill } from './video-still';

export async function stillOf(uri: string): Promise<VideoStill> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, src: uri });
  await new Promise((resolve, reject) => {
    // A frame can be drawn only once the video has been moved to it.
    Object.assign(video, { onloadedmetadata: () => (video.currentTime = 0.01), onseeked: resolve, onerror: reject });
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const durationMs = Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : 0;
  return { still: canvas.toDataURL('image/jpeg'), durationMs };
}
