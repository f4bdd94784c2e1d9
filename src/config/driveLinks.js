export const DRIVE_TRASH_URL = 'https://drive.google.com/drive/trash';
export const DRIVE_QUOTA_URL = 'https://drive.google.com/drive/quota';

export const buildDriveFolderUrl = driveFolderId =>
  `https://drive.google.com/drive/folders/${driveFolderId}`;
