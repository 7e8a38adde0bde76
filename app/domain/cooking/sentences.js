// A line break, or white space after a stop. A stop before a lowercase letter or a digit may end an abbreviation instead.
const SENTENCE_BREAK = /\s*\n\s*|(?<=[.!?]["”')]?)\s+/g
const ENDS_WITH_ABBREVIATION = /(^\d+|\b(approx|ca|e\.g|i\.e|no|tbsp|tbs|tsp|oz|lbs?|mins?|secs?|hrs?|in|etc))\.$/i
const ENDS_WITH_TITLE = /(^\d+|\b(St|Dr|Mrs?))\.$/

function continuesSentence(sentence, fragment) {
  return (/^\p{Lu}/u.test(fragment) ? ENDS_WITH_TITLE : ENDS_WITH_ABBREVIATION).test(sentence)
}

/** @returns {string[]} At least one sentence. */
export function splitSentences(text) {
  const [firstFragment, ...fragments] = text.trim().split(SENTENCE_BREAK)
  const sentences = [firstFragment]
  for (const fragment of fragments) {
    sentences.push(continuesSentence(sentences.at(-1), fragment) ? `${sentences.pop()} ${fragment}` : fragment)
  }
  return sentences
}
