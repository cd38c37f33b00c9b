/**
 * Returns a function that finds the `records` whose text contains every word of a query, in any
 * order and letter case. The texts are prepared once, so a keystroke is a single pass.
 */
export function createSearch(records, getText) {
  let texts = null;

  return function searchRecords(query) {
    const [firstWord, ...otherWords] = query.toLowerCase().split(/\s+/).filter(Boolean);
    if (!firstWord) return records;
    texts ??= records.map((record) => getText(record).toLowerCase());

    const hasOtherWords = (text) => otherWords.every((word) => text.includes(word));
    return records.filter(
      (_record, index) =>
        texts[index].includes(firstWord) &&
        (otherWords.length === 0 || hasOtherWords(texts[index])),
    );
  };
}
