/** Keeps a name in any script under the 255-byte limit of phone file systems. */
const MAX_STEM_CODE_POINTS = 56;
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%\u0000-\u001F\u007F\u202A-\u202E\u2066-\u2069]/g;

/** Returns `title` made safe for every file system, followed by `suffix` (" 2026-06-10.pdf"). */
export function createFileName(title: string, suffix: string): string {
  const safeTitle = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\.{2,}/g, ' ')
    .replace(/\s+/g, ' ');
  return Array.from(safeTitle).slice(0, MAX_STEM_CODE_POINTS).join('').trim() + suffix;
}
