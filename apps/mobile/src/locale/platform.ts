// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

/** A phone has no page. */
export function setPageLanguage(_language: string): void {}
