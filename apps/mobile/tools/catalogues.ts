import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { CatalogType } from "@lingui/cli/api";
import type { Messages } from "@lingui/core";
import { formatter } from "@lingui/format-po";
import { compileMessageOrThrow } from "@lingui/message-utils/compileMessage";

export function readCatalogue(locale: string): CatalogType {
  const filename = join(__dirname, `../src/locale/${locale}.po`);
  return formatter().parse(readFileSync(filename, "utf8"), {
    locale,
    sourceLocale: "en",
    filename,
  }) as CatalogType;
}

/** The module that the bundler makes of a catalogue. */
export function compileCatalogue(locale: string): { messages: Messages } {
  const entries = Object.entries(readCatalogue(locale)).flatMap(([id, { translation }]) =>
    translation ? [[id, compileMessageOrThrow(translation)]] : [],
  );
  return { messages: Object.fromEntries(entries) };
}
