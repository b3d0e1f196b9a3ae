import sanitizeFileName from 'sanitize-filename';

// A UTF-16 code unit is at most 3 bytes, which leaves 15 of 255 for the extension.
const MAX_BASE_NAME_LENGTH = 80;
const FALLBACK_PREFIX = 'Hearthpin';

/** Measures the decomposed form, because iOS decomposes file names. */
function truncateBaseName(baseName: string): string {
  const characters = Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH);
  while (characters.join('').normalize('NFD').length > MAX_BASE_NAME_LENGTH) {
    characters.pop();
  }
  return characters.join('');
}

/** Empty for a title with no usable character, or one that Windows reserves, such as "Aux. room". */
function createBaseName(title: string): string {
  const readableTitle = title.replace(/[/\\:|]/g, '-').replace(/\s+/g, ' ');
  const visibleName = sanitizeFileName(readableTitle).replace(/^[-. ]+/, '');
  // Trimming and truncating can expose a reserved name or a trailing dot.
  return sanitizeFileName(truncateBaseName(visibleName));
}

/** Returns a visible file name that is valid on iOS, macOS and Windows. `extension` includes its dot. */
export function createFileName(title: string, extension: string): string {
  const baseName =
    createBaseName(title) || createBaseName(`${FALLBACK_PREFIX} ${title}`);
  return `${baseName}${extension}`;
}

/** Returns the ASCII extension of `path` with its dot, or an empty string if it has none. */
export function getFileExtension(path: string): string {
  return /\.[A-Za-z0-9]{1,16}$/.exec(path)?.[0] ?? '';
}
