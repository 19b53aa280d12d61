const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const WORD = /[a-z0-9%]+/g;

/** Words that do not tell one food from another. */
const STOP_WORDS = new Set(
  'a an and the of with in on some fresh homemade organic sliced chopped diced'.split(' '),
);

/** Returns the words of `text` in lower case, without accents and stop words. */
export function splitWords(text: string): string[] {
  const words =
    text.normalize('NFKD').replace(COMBINING_MARKS_AND_APOSTROPHES, '').toLowerCase().match(WORD) ??
    [];
  const keywords = words.filter(word => !STOP_WORDS.has(word));
  // A stop word on its own is the start of a longer word, such as "on" for "onion".
  return keywords.length > 0 ? keywords : words;
}
