import { useEffect, useImperativeHandle } from 'react';

const PHOTO_SIZE = { width: 600, height: 800 };

/** Set `isGranted` to false to deny the permission. */
export function createFakeCamera(fileStore) {
  async function takePhoto() {
    return fileStore.createLocalFile({ content: await server.createJpeg(PHOTO_SIZE) }).uri;
  }

  return {
    isGranted: true,
    async hasPermission() {
      return this.isGranted;
    },
    async requestPermission() {
      return this.isGranted;
    },
    CameraView: function FakeCameraView({ ref, onReady }) {
      useImperativeHandle(ref, () => ({ takePhoto }));
      useEffect(() => onReady(), [onReady]);
      return null;
    },
  };
}

/** Edits the file store's images with sharp, which runs outside Jest's module registry. */
export function createFakeImageEditor(fileStore) {
  return {
    getImageSize: (uri) => server.getImageSize(fileStore.contents.get(uri)),
    async saveImage(uri, edit) {
      const content = await server.editImage(fileStore.contents.get(uri), edit);
      return fileStore.createLocalFile({ content });
    },
  };
}
