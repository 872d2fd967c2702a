import type { Labels } from "@diary/core";
import type { MessageDescriptor } from "@lingui/core";

/** The words for each code that the state can report. */
export type Wording<Report extends { code: string }> = {
  [Code in Report["code"]]: (report: Report & { code: Code }, labels: Labels) => MessageDescriptor;
};

export function inWords<Report extends { code: string }>(
  wording: Wording<Report>,
  report: Report,
  labels: Labels,
): MessageDescriptor {
  return wording[report.code as Report["code"]](report, labels);
}

/** For the diarist's text in a placeholder. Lingui would read `\x64` in it as an escape, so each backslash is escaped. */
export const verbatim = (text: string): string => text.replaceAll("\\", "\\x5c");
