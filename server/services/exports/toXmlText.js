// White space, and what XML 1.0 cannot hold: controls, lone surrogates and two noncharacters.
const SEPARATOR_PATTERN = /[\s\p{Control}\p{Surrogate}\uFFFE\uFFFF]+/gu;

/** Returns `text` on one line, with a space in place of any character that is illegal in XML. */
export function toXmlText(text) {
  return text.replace(SEPARATOR_PATTERN, ' ').trim();
}
