/** A phone has no page. */
export function setPageLanguage(_language: string): void {}
