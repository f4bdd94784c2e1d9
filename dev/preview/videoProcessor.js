// Seeking makes the browser decode a frame that a canvas can draw.
const loadVideo = uri =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadeddata = () => {
      video.currentTime = 0.001;
    };
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(video.error);
    video.src = uri;
  });

/** A browser has no compressor, so `compressVideo` copies the file. */
export const videoProcessor = {
  getDurationSec: async uri => (await loadVideo(uri)).duration,
  compressVideo: async uri => ({
    uri: URL.createObjectURL(await (await fetch(uri)).blob()),
  }),
  extractFrame: async uri => {
    const video = await loadVideo(uri);
    const {videoWidth: width, videoHeight: height} = video;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(video, 0, 0);
    const blob = await canvas.convertToBlob({type: 'image/jpeg'});
    return {uri: URL.createObjectURL(blob), width, height};
  },
};
