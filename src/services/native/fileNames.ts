/** Path separators, and characters that would end the path of a file:// URL or that Android's storage refuses. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%]/g;

export function toSafeFileName(name: string): string {
  return name.replace(UNSAFE_CHARACTERS, '_');
}
