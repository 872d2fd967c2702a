import { decodeHTMLStrict } from "entities/decode";
import { Parser } from "htmlparser2";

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

export function textOfHtml(html: string): string {
  if (!/[<&]/.test(html)) return html;
  const parts: string[] = [];
  const add = (text: string): void => void (text && parts.push(text));
  const endLine = (): void => add(parts.at(-1)?.endsWith("\n") === false ? "\n" : "");
  /** The number of each open list's next item, or NaN where it has bullets. */
  const lists: number[] = [];
  let itemStart = -1;
  let link = { address: "", start: 0 };

  const parser = new Parser(
    {
      ontext: add,
      onopentag(name, { href = "", src = "", alt = "" }) {
        if (name === "br") add("\n");
        else if (LINE_TAGS.includes(name) && parts.length !== itemStart) endLine();
        if (name === "a") link = { address: href, start: parts.length };
        if (name === "img") add(alt + addressAfter(alt, src.startsWith("data:") ? "" : src));
        if (name === "ul" || name === "ol") lists.push(name === "ol" ? 1 : NaN);
        if (name !== "li") return;
        const number = lists.pop() ?? NaN;
        lists.push(number + 1);
        itemStart = parts.push(number ? `${number}. ` : "• ");
      },
      onclosetag(name) {
        if (name === "a" && link.address) {
          add(addressAfter(parts.slice(link.start).join(""), link.address));
          link.address = "";
        }
        if (name === "ul" || name === "ol") lists.pop();
        if (name === "td" || name === "th") add(" ");
        if (LINE_TAGS.includes(name)) endLine();
      },
    },
    // Its own decoding takes "&copy" without a semicolon too, which would spoil an address.
    { decodeEntities: false },
  );
  parser.end(html.replace(NO_TAG, "&lt;"));
  return decodeHTMLStrict(parts.join(""));
}
