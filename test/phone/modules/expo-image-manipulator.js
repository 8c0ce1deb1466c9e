// Resizing, which here hands the same file back.
export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(uri) {
    const context = {
      resize: () => context,
      renderAsync: async () => ({ saveAsync: async () => ({ uri }) }),
    };
    return context;
  },
};
