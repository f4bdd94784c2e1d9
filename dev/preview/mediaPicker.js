/** A file input stands in for the library and the camera. */
export const mediaPicker = {
  pickMedia: ({limit}) =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: limit > 1,
      });
      input.onchange = () =>
        resolve(
          [...input.files].map(file => ({uri: URL.createObjectURL(file)})),
        );
      input.oncancel = () => resolve([]);
      input.click();
    }),
  openSettings: async () => {},
};
