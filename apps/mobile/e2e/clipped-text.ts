/** Runs in the page. Describes each text that doesn't fit, but for `sentence`, the diary's own, which may be cut short. */
export function clippedText(sentence) {
  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }
  const textNodesOf = (element) =>
    [...element.childNodes].flatMap((node) => (node instanceof Text ? node : textNodesOf(node)));
  /** For each match, a box per line that it is on. */
  const boxesOf = (element, pattern) =>
    textNodesOf(element).flatMap((node) =>
      [...node.data.matchAll(pattern)].map((match) =>
        linesOf(node, match.index, match.index + match[0].length),
      ),
    );
  const isShown = (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const ink = (element) => boxesOf(element, /\S+/g).flat();
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 4;

  function faultOf(element) {
    const boxes = ink(element);
    const isOutside = ({ left, right }) => boxes.some((box) => box.left < left - 1 || box.right > right + 1);
    const isCut =
      element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 6;
    const neighbours = [...element.parentElement.children].filter(
      (each) => each !== element && isShown(each),
    );
    if (isOutside(document.body.getBoundingClientRect())) return "off the screen";
    if (
      isOutside((element.closest("button, [role=tab], [role=radio]") ?? element).getBoundingClientRect()) ||
      isCut
    )
      return "too large for its box";
    if (boxesOf(element, /[\p{sc=Latin}\p{sc=Cyrillic}\d]+/gu).some((lines) => lines.length > 1))
      return "broken inside a word";
    if (neighbours.flatMap(ink).some((other) => boxes.some((box) => overlap(box, other))))
      return "over its neighbour";
  }

  function isPlaceholderCut(input) {
    const pen = new OffscreenCanvas(1, 1).getContext("2d");
    const { fontSize, fontFamily } = getComputedStyle(input);
    pen.font = `${fontSize} ${fontFamily}`;
    return pen.measureText(input.placeholder).width > input.clientWidth;
  }

  const shown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  return [
    ...shown("[dir=auto]:not(input, textarea)")
      .filter((each) => !each.textContent.includes(sentence) && faultOf(each))
      .map((each) => `${faultOf(each)}: ${each.textContent}`),
    ...shown("input[placeholder]")
      .filter(isPlaceholderCut)
      .map((input) => `too long for its field: ${input.placeholder}`),
  ];
}
