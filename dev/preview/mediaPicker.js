const ACCEPT_BY_MEDIA_TYPE = {
  photo: 'image/*',
  video: 'video/mp4',
  mixed: 'image/*,video/mp4',
};

const toAsset = file => ({
  kind: file.type.startsWith('video/') ? 'video' : 'photo',
  uri: URL.createObjectURL(file),
  isTemporary: true,
});

/** A file input stands in for the library and the camera. */
export const mediaPicker = {
  pickMedia: ({limit, mediaType}) =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: ACCEPT_BY_MEDIA_TYPE[mediaType],
        multiple: limit > 1,
      });
      input.onchange = () => resolve([...input.files].map(toAsset));
      input.oncancel = () => resolve([]);
      input.click();
    }),
  openSettings: async () => {},
};
