import { generateMessageId } from "@lingui/message-utils/generateMessageId";

import { readCatalogue } from "../tools/catalogues";

/** What a catalogue says for an English message, so that correcting a translation breaks no test. */
export function translated(language, message, context) {
  const translation = readCatalogue(language)[generateMessageId(message, context)]?.translation;
  if (!translation) throw new Error(`${language} has no translation of "${message}"`);
  return translation;
}
