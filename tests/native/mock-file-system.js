export const TemporaryDirectoryPath = '/cache';
export const downloadFile = jest.fn();
export const mkdir = jest.fn();
export const readDir = jest.fn();
export const stopDownload = jest.fn();
export const unlink = jest.fn();
