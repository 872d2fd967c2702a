/** A browser chooses glyph forms, line breaks and a screen reader's voice by it. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
