import { decodeHTMLStrict } from "entities/decode";
import { type Handler, Parser } from "htmlparser2";

const LINE_TAGS = "br hr p div ul ol li tr table pre blockquote h1 h2 h3 h4 h5 h6".split(" ");
const OTHER_TAGS = "a b i u s em strong strike del span font mark sub sup code img td th thead tbody".split(
  " ",
);
// Only tags that editors write count as markup, so that "a <b" and "<sigh>" in a plain note stay.
const NO_TAG = new RegExp(
  `<(?!/?(?:${[...LINE_TAGS, ...OTHER_TAGS].join("|")})(?:\\s+[\\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\\s"'<>]+)){0,20}\\s*/?>)`,
  "gi",
);

/** What follows a link's text, so that its address isn't lost. */
export function addressAfter(text: string, address: string): string {
  if (address === "" || address.replace(/^mailto:/, "") === text.trim()) return "";
  return text.trim() === "" ? address : ` (${address})`;
}

/** Collects the text of the tags that the parser meets. */
class TextWriter implements Partial<Handler> {
  readonly parts: string[] = [];
  /** The number of each open list's next item, or NaN where it has bullets. */
  private readonly lists: number[] = [];
  private itemStart = -1;
  private link = { address: "", start: 0 };

  ontext(text: string): void {
    if (text) this.parts.push(text);
  }

  onopentag(name: string, { href = "", src = "", alt = "" }: Record<string, string>): void {
    if (name === "br") this.ontext("\n");
    else if (LINE_TAGS.includes(name) && this.parts.length !== this.itemStart) this.endLine();
    if (name === "a") this.link = { address: href, start: this.parts.length };
    if (name === "img") this.ontext(alt + addressAfter(alt, src.startsWith("data:") ? "" : src));
    if (name === "ul" || name === "ol") this.lists.push(name === "ol" ? 1 : NaN);
    if (name !== "li") return;
    const number = this.lists.pop() ?? NaN;
    this.lists.push(number + 1);
    this.itemStart = this.parts.push(number ? `${number}. ` : "• ");
  }

  onclosetag(name: string): void {
    if (name === "a" && this.link.address) {
      this.ontext(addressAfter(this.parts.slice(this.link.start).join(""), this.link.address));
      this.link.address = "";
    }
    if (name === "ul" || name === "ol") this.lists.pop();
    if (name === "td" || name === "th") this.ontext(" ");
    if (LINE_TAGS.includes(name)) this.endLine();
  }

  private endLine(): void {
    if (this.parts.at(-1)?.endsWith("\n") === false) this.ontext("\n");
  }
}

export function textOfHtml(html: string): string {
  if (!/[<&]/.test(html)) return html;
  const writer = new TextWriter();
  // Its own decoding takes "&copy" without a semicolon too, which would spoil an address.
  new Parser(writer, { decodeEntities: false }).end(html.replace(NO_TAG, "&lt;"));
  return decodeHTMLStrict(writer.parts.join(""));
}
