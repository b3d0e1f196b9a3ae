const FILE_SCHEME = 'file://';

export function isFileUrl(url: string): boolean {
  return url.startsWith(FILE_SCHEME);
}

/** Encodes each segment, because `encodeURI` leaves `#` and `?` unescaped. */
export function convertPathToFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertFileUrlToPath(url: string): string {
  if (!isFileUrl(url)) {
    throw new Error(`Expected a file URL, received "${url}"`);
  }
  return decodeURIComponent(url.slice(FILE_SCHEME.length));
}
