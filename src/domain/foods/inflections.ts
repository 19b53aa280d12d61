/** The last two rules also cover a plural that is partly typed: "tomatoe", "berri". */
const SINGULAR_RULES: [ending: RegExp, replacement: string][] = [
  [/([^s])s$/, '$1'],
  [/(o|ch|sh|ss|x)es?$/, '$1'],
  [/(...)i(es?)?$/, '$1y'],
];

export function pluralizeWord(word: string): string {
  return /(ch|sh|ss|x|to|go)$/.test(word) ? `${word}es` : `${word.replace(/([^aeo])y$/, '$1ie')}s`;
}

/** Returns `word` with its possible singular and plural forms. Not all of them are real words. */
export function listInflections(word: string): string[] {
  const singulars = SINGULAR_RULES.map(([ending, replacement]) =>
    word.replace(ending, replacement),
  );
  return [...new Set([word, ...singulars, ...singulars.map(pluralizeWord)])];
}
