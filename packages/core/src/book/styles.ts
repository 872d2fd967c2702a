import { type Paper, PAPER_MARGIN } from "./paper";

/**
 * No flex rows: WebKit, which prints on iOS, does not keep them whole across pages.
 * Shades are SVG fills, since printing drops backgrounds.
 */
export function bookStyles(paper: Paper, { withMargins }: { withMargins: boolean }): string {
  return `
@page { size: ${paper}; ${withMargins ? `margin: ${PAPER_MARGIN}pt;` : ""}
  @bottom-center { content: counter(page); font: 8pt sans-serif; color: #71717a } }
@page cover { @bottom-center { content: none } }
body { margin: 0; font: 11.5pt/1.45 system-ui, sans-serif; color: #18181b; background: #fff;
  overflow-wrap: break-word; -webkit-text-size-adjust: 100% }
@media screen { body { max-width: 480pt; margin: auto; padding: 0 16pt 48pt } }
h1, h2, p { margin: 0 }
header { padding-top: 36pt; break-inside: avoid; break-after: avoid }
h1 { font-size: 28pt; font-weight: 600; line-height: 1.15 }
.cover { page: cover; padding: 150pt 0 24pt; break-after: page }
table + .cover { break-before: page }
.cover h1 { font-size: 54pt }
.name { font-size: 8pt; font-weight: 600; letter-spacing: 0.5pt; text-transform: uppercase; color: #71717a }
.name:lang(ja), .name:lang(zh), .name:lang(ko) { letter-spacing: 0; text-transform: none }
.grid { display: block; width: 100%; margin: 36pt 0 8pt }
.grid text { font-size: 21px; fill: #71717a }
.level-0 { fill: #e4e4e7 } .level-1 { fill: #b4b4bb } .level-2 { fill: #71717a } .level-3 { fill: #18181b }
.key { display: inline-block; margin-right: 12pt; font-size: 8pt; color: #71717a }
.key svg { width: 9pt; height: 9pt; margin-right: 3pt; vertical-align: -1.5pt }
table { width: 100%; table-layout: fixed; border-spacing: 0 }
td { padding: 0 }
thead { break-inside: avoid; break-after: avoid }
h2 { padding: 24pt 0 6pt; margin-bottom: 6pt; border-bottom: 0.5pt solid #b4b4bb; font-size: 16pt; font-weight: 600 }
article { display: flow-root; padding: 5pt 36pt 5pt 84pt; break-inside: avoid }
time { float: left; width: 80pt; margin-left: -84pt; padding-top: 4pt; font-size: 8.5pt; line-height: 11pt; color: #71717a }
.score { float: right; margin-right: -36pt; font-size: 9pt; font-weight: 600; line-height: 19pt }
.tasks { font-size: 8.5pt; line-height: 13pt; padding-top: 2pt; color: #52525b }
blockquote { margin: 0 36pt 6pt 84pt; padding-left: 8pt; border-left: 1pt solid #b4b4bb;
  font-size: 9.5pt; white-space: pre-wrap }
`;
}
