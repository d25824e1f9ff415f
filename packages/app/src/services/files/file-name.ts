/** A name that every file system takes, made from a user's text such as a ground's name. */
export function safeFileName(name: string): string {
  return name
    .replace(/[\\/:*?"<>|#%\p{Cc}]+/gu, " ")
    .replace(/^[\s.]+/, "")
    .slice(-120);
}
