/** `pickedFile` is what the picker returns: `{ name, type, content }`. */
export function createFakeFileService(pickedFile) {
  const exportedFiles = [];
  return {
    exportedFiles,
    pickFile: async () =>
      pickedFile
        ? {
            ...pickedFile,
            uri: `data:;base64,${Buffer.from(pickedFile.content).toString('base64')}`,
          }
        : null,
    exportJson: async (fileName, json) => void exportedFiles.push({ fileName, json }),
  };
}

export function createFakePhotoLibrary({ isPermissionGranted = true } = {}) {
  const savedUrls = [];
  return {
    savedUrls,
    async savePhoto(url) {
      if (!isPermissionGranted) return 'denied';
      savedUrls.push(url);
      return 'saved';
    },
  };
}
