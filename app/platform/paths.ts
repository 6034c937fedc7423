const FILE_SCHEME = 'file://';

export function convertPathToUri(filePath: string): string {
  return FILE_SCHEME + filePath.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function splitPath(filePath: string): { directoryPath: string; fileName: string } {
  const separatorIndex = filePath.lastIndexOf('/');
  return {
    directoryPath: filePath.slice(0, separatorIndex),
    fileName: filePath.slice(separatorIndex + 1),
  };
}
