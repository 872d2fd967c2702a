// Holds the catalogues against the source: those of the languages given as arguments, or else all.
import { type Language, LANGUAGES } from "@diary/core";
import { type ExtractedCatalogType, getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";

import { readCatalogue } from "./catalogues";
import { translationFaults } from "./translation-faults";

function catalogueFaults(language: Language, source: ExtractedCatalogType): string[] {
  const catalogue = readCatalogue(language);
  return Object.entries({ ...catalogue, ...source }).flatMap(([id, { message = id }]) => {
    const entry = catalogue[id];
    const faults =
      source[id] && entry && !entry.obsolete
        ? translationFaults(language, message, entry.translation)
        : [`it is ${source[id] ? "new" : "no longer used"}: run \`npm run messages\``];
    return faults.map((fault) => `${language}.po: ${JSON.stringify(message)}: ${fault}`);
  });
}

async function main(asked: string[]): Promise<void> {
  const [catalog] = await getCatalogs(getConfig());
  const source = await catalog?.collect();
  if (!source) throw new Error("The messages could not be extracted.");
  const languages = asked.length > 0 ? (asked as Language[]) : LANGUAGES;
  const faults = languages.flatMap((language) => catalogueFaults(language, source));
  console.log([...faults, `${Object.keys(source).length} messages, ${faults.length} faults`].join("\n"));
  if (faults.length > 0) process.exitCode = 1;
}

void main(process.argv.slice(2));
