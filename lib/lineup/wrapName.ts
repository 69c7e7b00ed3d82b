const WORD_END = /[ -]/g;
const VOWELS = 'aeiouyáéíóúäöüø';
/** From a vowel up to the last consonant before the next vowel. */
const SYLLABLE_END = new RegExp(`[${VOWELS}][^${VOWELS}]*(?=[^${VOWELS}][${VOWELS}])`, 'gi');

/** The index after the match of `pattern` that is nearest the middle of `name`. */
function findBreakIndex(name: string, pattern: RegExp): number | undefined {
  const getDistance = (index: number) => Math.abs(index - name.length / 2);
  return [...name.matchAll(pattern)]
    .map((match) => match.index + match[0].length)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Breaks `name` into two lines: between words, or else between syllables, with a hyphen. */
export function wrapName(name: string): string {
  const wordIndex = findBreakIndex(name, WORD_END);
  if (wordIndex) return `${name.slice(0, wordIndex).trimEnd()}\n${name.slice(wordIndex)}`;
  const syllableIndex = findBreakIndex(name, SYLLABLE_END);
  return syllableIndex ? `${name.slice(0, syllableIndex)}-\n${name.slice(syllableIndex)}` : name;
}
