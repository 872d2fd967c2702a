const RIGHT_TO_LEFT = /[\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\u0750-\u07a5\ufb1d-\ufdfb\ufe70-\ufefc]/g;
const LETTER = /\p{L}/gu;

/** Whether most letters are Arabic or Hebrew. Platforms go by the first letter alone, which a name can mislead. */
export function isMostlyRightToLeft(text: string): boolean {
  const count = text.match(RIGHT_TO_LEFT)?.length ?? 0;
  return count > 0 && count * 2 > (text.match(LETTER)?.length ?? 0);
}
