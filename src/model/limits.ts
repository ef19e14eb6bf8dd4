// Each limit is set well above what operators bring. Past it, the app refuses and says why.
export const MAX_ASSETS = 10_000;
export const MAX_PLAYLIST_ROWS = 500;
export const MAX_FILES_IN_PICK = 50;
export const MAX_UPLOAD_BYTES = 500_000_000;
