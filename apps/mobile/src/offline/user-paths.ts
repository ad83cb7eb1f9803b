/** Keeps the last 60 characters, which fit a file system's 255 bytes and include the extension. */
export function convertToPathSegment(fileName: string): string {
  return (
    [...fileName]
      .slice(-60)
      .join('')
      .replace(/[/\\:*?"<>|%#[\]{}^`]|^\.+/g, '_') || '_'
  );
}

/** The file store directory that sign-out deletes. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** Holds the offline copy of one stored file. */
export function getDownloadDirectory(userId: string, fileId: string): string {
  return `${getUserDirectory(userId)}/downloads/${convertToPathSegment(fileId)}`;
}

/** Emptied whenever the user's session starts or ends. */
export function getTemporaryDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/temporary`;
}
