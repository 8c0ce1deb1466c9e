// A browser has no folders to pick, so nothing is ever written to one.

export const CAN_KEEP_FOLDER = false;

function unsupported() {
  throw new Error('A browser has no folders');
}

export {
  unsupported as chooseFolder,
  unsupported as copyToFolder,
  unsupported as deleteFolderFile,
  unsupported as folderFileSize,
};
