export const FILE_MAX_BYTES = 5 * 1024 * 1024;
