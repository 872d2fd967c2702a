import { type Paper, PAPER_MARGIN } from "./paper";

/**
 * Blocks and floats only: WebKit, which prints on iOS, does not keep flex rows whole across pages.
 * Shades are SVG fills, since printing drops backgrounds.
 */
export function bookStyles(paper: Paper): string {
  return `
@page { size: ${paper}; margin: ${PAPER_MARGIN}pt;
  @bottom-center { content: counter(page); font: 8pt sans-serif; color: #71717a } }
body { margin: 0; font: 11.5pt/1.45 system-ui, sans-serif; color: #18181b; background: #fff;
  overflow-wrap: break-word; -webkit-text-size-adjust: 100% }
@media screen { body { max-width: 480pt; margin: auto; padding: 0 16pt 48pt } }
h1, h2, p { margin: 0 }
section + section { break-before: page }
header { padding: 150pt 0 24pt; break-after: page }
h1 { font-size: 54pt; font-weight: 600; line-height: 1.15; letter-spacing: -1pt }
h2 { padding: 24pt 0 6pt; margin-bottom: 6pt; border-bottom: 0.5pt solid #b4b4bb; font-size: 16pt; font-weight: 600 }
.name, time { font-size: 8pt; font-weight: 600; letter-spacing: 0.5pt; text-transform: uppercase; color: #71717a }
.grid { display: block; width: 100%; margin: 36pt 0 8pt }
.grid text { font-size: 21px; fill: #71717a }
.level-0 { fill: #e4e4e7 } .level-1 { fill: #b4b4bb } .level-2 { fill: #71717a } .level-3 { fill: #18181b }
.key { display: inline-block; margin-right: 12pt; font-size: 8pt; color: #71717a }
.key svg { width: 9pt; height: 9pt; margin-right: 3pt; vertical-align: -1.5pt }
.opening, article { break-inside: avoid }
article { padding: 5pt 36pt 5pt 50pt; min-height: 17pt }
time { float: left; margin-left: -50pt; line-height: 19pt }
.score { float: right; margin-right: -36pt; font-size: 9pt; font-weight: 600; line-height: 19pt }
.tasks { font-size: 8.5pt; line-height: 13pt; padding-top: 2pt; color: #52525b }
`;
}
