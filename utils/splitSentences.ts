// Requires three letters before the full stop, so that "18. Mai" and "Dr. Blum" stay together.
const SENTENCE_BOUNDARY = /(?<=[^\d\s]{3}[.!?]["“”]?)\s+|\s*\n\s*/;

// Android's speech engine throws above about 4,000 characters.
const UTTERANCE = /.{1,3000}(?:\s|$)|.{1,3000}/g;

export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => sentence.match(UTTERANCE) ?? [])
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
