import { Lexer, type MarkedToken, type Token, type Tokens } from "marked";

import { startOfText } from "../../text";
import type { NamedText } from "../file/contents";
import { addressAfter, textOfHtml } from "./html";

/** The lexer is slow on long text, so it gets a piece at a time. */
const PIECE_LENGTH = 4000;
/** It recurses once for each quote or list that opens a line. */
const TOO_DEEP = /(?:(?:>|[-*+] |\d[.)] ) *){20}/;
const MAY_BE_MARKUP = /[\\*_`[<>&~=#|]|^[ \t]*(?:[-+]|\d+[.)])/m;
/** Day One escapes these everywhere. In the midst of prose they mean nothing, and each would cost a token. */
const NEEDLESS_ESCAPE = /\\(?:(?<=[^\\\d]\\)(?=[.,]|!(?!\[))|(?<=\d\\)(?=\.\d))/g;
const SIGN_OF_MARKDOWN = /^#{1,6} |^ *[-*] \[[ x]\] |\*\*\S|\]\(/m;
const HIGHLIGHT = /==(?<![\w=]==)([^\s=](?:[^=\n]*[^\s=])?)==/g;
const WIKI_LINK = /!?\[\[([^[\]|\n]+)(?:\|([^[\]\n]+))?\]\]/g;

/** Text that the HTML pass at the end must leave as it is. */
const literal = (text: string): string => text.replace(/[&<=[]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const breaksAfter = ({ raw }: Token): string => raw.slice(raw.trimEnd().length).replace(/[^\n]/g, "");

function textOfList({ items, start, ordered }: Tokens.List): string {
  return items
    .map(({ task, checked, tokens }, index) => {
      const mark = task ? (checked ? "✓" : "☐") : ordered ? `${Number(start) + index}.` : "•";
      return `${mark} ${textOfTokens(tokens).trim().replaceAll("\n", "\n  ")}`;
    })
    .filter((line) => line !== "• ")
    .join("\n");
}

function textOfToken(token: MarkedToken, before: string): string {
  switch (token.type) {
    case "text":
      return token.tokens ? textOfTokens(token.tokens).trimEnd() + breaksAfter(token) : token.raw;
    case "paragraph":
    case "blockquote":
      return textOfTokens(token.tokens).trimEnd() + breaksAfter(token);
    case "heading":
      return `${textOfTokens(token.tokens)}\n\n`;
    case "list":
      return textOfList(token) + breaksAfter(token);
    case "table": {
      const lines = [token.header, ...token.rows].map((row) => row.map(({ tokens }) => textOfTokens(tokens)));
      return lines.map((cells) => cells.join(" · ")).join("\n") + breaksAfter(token);
    }
    case "em":
    case "strong":
    case "del": {
      // As in 2*3*4, 2**3**4 and 3~4 km or 5~6.
      const isArithmetic = /^(\w\*[^*]|\d\*\*\d|[^]~[^~])/.test(` ${before}`.slice(-1) + token.raw);
      return isArithmetic ? token.raw : textOfTokens(token.tokens);
    }
    case "link":
    case "image": {
      if (!/^!?\[/.test(token.raw)) return literal(token.text);
      const text = textOfTokens(token.tokens);
      if (/^(dayone-moment|data):/.test(token.href)) return `${text} `;
      return text + addressAfter(text, token.title ? `${token.href} "${token.title}"` : token.href);
    }
    case "code":
      return literal([token.lang, token.text].filter(Boolean).join("\n")) + breaksAfter(token);
    case "codespan":
    case "escape":
      return literal(token.text);
    case "br":
    case "hr":
      return "\n";
    case "checkbox":
      return "";
    default:
      return token.raw;
  }
}

function textOfTokens(tokens: Token[]): string {
  return tokens
    .map((token, index) => textOfToken(token as MarkedToken, tokens[index - 1]?.raw ?? ""))
    .join("");
}

export const NOTE_FILE = /\.(txt|text|md|markdown)$/i;

/** In plain text, a backslash or a star is the diarist's own. */
export const isMarkdown = ({ name, text }: NamedText): boolean =>
  /\.(md|markdown)$/i.test(name) || SIGN_OF_MARKDOWN.test(text);

export function textOfMarkdown(written: string): string {
  const markdown = written.replaceAll("\u200b", "").replace(NEEDLESS_ESCAPE, "");
  if (!MAY_BE_MARKUP.test(markdown)) return markdown;
  let html = "";
  for (let at = 0; at < markdown.length;) {
    const piece = startOfText(markdown.slice(at, at + PIECE_LENGTH + 1), PIECE_LENGTH);
    const words = piece.trimEnd();
    html += (TOO_DEEP.test(words) ? words : textOfTokens(Lexer.lex(words))) + piece.slice(words.length);
    at += piece.length;
  }
  return textOfHtml(
    html
      // Day One's and Obsidian's additions to Markdown.
      .replace(HIGHLIGHT, "$1")
      .replace(WIKI_LINK, (_, page: string, text = "") => text + addressAfter(text as string, page))
      .replace(/ {2}(?<=\S {2}) */g, " ")
      .replace(/\n{3,}/g, "\n\n"),
  );
}
