import { decodeHTMLStrict } from "entities/decode";

// Only tags that editors write count as markup, so that "a <b" and "<sigh>" in a plain note stay.
// Every repeat here is bounded or stops at its own opener, which keeps a long note linear.
const ATTRIBUTES = "(?:\\s+[\\w-]+=[^<>]*)?\\s?/?";
const tag = (names: string, slash = "/?"): RegExp => new RegExp(`<${slash}(?:${names})${ATTRIBUTES}>`, "gi");
const ITEM_TAG = tag("li", "");
const LINE_TAG = tag("br|hr|p|div|ul|ol|h[1-6]|blockquote");
const INLINE_TAG = tag("b|i|u|s|a|li|em|strong|strike|del|span|font|mark|sub|sup|img");
const LINK_TAG = /<a href="([^"<>]*)"[^<>]*>([^<>]*)<\/a>/gi;

const MEDIA = /!\[([^[\]]*)\]\(dayone-moment:[^()]*\)/g;
const LINK = /!?\[([^[\]]*)\]\(([^()\s]+)\)/g;
const ESCAPE = /\\([!-/:-@[-`{-~])/g;
const LINE_MARKUP = /^(?:#{1,6} +|(?:> ?)+(?= |$) ?|(?:-{3,}|\*{3,}|`{3,})$)/gm;
const EMPHASIS = /(^|[^\w*~=/])(\*{1,3}|_{1,3}|~~|==|`)(?=[^\s*_~=`])([^\n]{0,500}?\S)\2(?!\w)/g;

const withAddress = (text: string, address: string): string =>
  text === "" || text === address ? address : `${text} (${address})`;

export function textOfHtml(html: string): string {
  return decodeHTMLStrict(
    html
      .replace(LINK_TAG, (_, address: string, text: string) => withAddress(text, address))
      .replace(ITEM_TAG, "\n- ")
      .replace(LINE_TAG, "\n")
      .replace(INLINE_TAG, ""),
  );
}

export function textOfMarkdown(markdown: string): string {
  return textOfHtml(
    markdown
      .replaceAll("\u200b", "")
      // As an entity, an escaped character is out of the other rules' reach until the end.
      .replace(ESCAPE, (_, character: string) => `&#${character.charCodeAt(0)};`)
      .replace(MEDIA, "$1 ")
      .replace(LINK, (_, text: string, address: string) => withAddress(text, address))
      .replace(/^(#{1,6} .*)\n(?!\n)/gm, "$1\n\n")
      .replace(LINE_MARKUP, "")
      // Twice, for one kind inside another.
      .replace(EMPHASIS, "$1$3")
      .replace(EMPHASIS, "$1$3")
      .replace(/(\S) {2,}/g, "$1 "),
  );
}
