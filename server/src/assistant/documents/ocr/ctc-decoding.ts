/** The output classes that Portuguese text can use, out of the model's 6,625. */
export interface Alphabet {
  classCount: number;
  symbols: { classIndex: number; character: string }[];
}

export interface DecodedLine {
  text: string;
  /** Mean probability of the characters; 0 without any. */
  confidence: number;
  digitConfidence: number;
}

const BLANK_CLASS_INDEX = 0;
/** Below `PDF_TEXT_CONFIDENCE`. */
const MAX_DIGIT_CONFIDENCE = 0.999;
/** The model was trained mostly on Chinese and underrates spaces, so a faint one counts. */
const MIN_SPACE_PROBABILITY = 0.015;
/** A false space inside a number costs more than a missing one. */
const MIN_NUMERIC_SPACE_PROBABILITY = 0.15;

/** The model's classes are the CTC blank, the lines of `dictionaryText`, and the space. */
export function createAlphabet(dictionaryText: string): Alphabet {
  const characters = dictionaryText.split(/\r?\n/).filter((line) => line !== '');
  const symbols = characters
    .map((character, index) => ({ classIndex: index + 1, character: character.normalize('NFKC') }))
    .filter(({ character }) => /^[!-~°À-ü]$/.test(character));
  return { classCount: characters.length + 2, symbols };
}

function findBestSymbol(frame: Float32Array, alphabet: Alphabet): { character: string; probability: number } {
  let bestClass = { character: '', probability: frame[BLANK_CLASS_INDEX]! + frame.at(-1)! };
  for (const { classIndex, character } of alphabet.symbols) {
    if (frame[classIndex]! > bestClass.probability) bestClass = { character, probability: frame[classIndex]! };
  }
  return bestClass;
}

function getSeparator(neighbours: string, spaceProbability: number): string {
  const minProbability = /[a-z]/i.test(neighbours) ? MIN_SPACE_PROBABILITY : MIN_NUMERIC_SPACE_PROBABILITY;
  return spaceProbability >= minProbability ? ' ' : '';
}

/** Greedy CTC decoding of `probabilities`, which holds `alphabet.classCount` values for each frame. */
export function decodeLine(probabilities: Float32Array, alphabet: Alphabet): DecodedLine {
  const symbols: { character: string; probability: number }[] = [];
  let text = '';
  let previousCharacter = '';
  let spaceProbability = 0;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.classCount) {
    const frame = probabilities.subarray(offset, offset + alphabet.classCount);
    const symbol = findBestSymbol(frame, alphabet);
    if (symbol.character === '') {
      spaceProbability = Math.max(spaceProbability, frame.at(-1)!);
    } else if (symbol.character === previousCharacter) {
      symbols.at(-1)!.probability = Math.max(symbols.at(-1)!.probability, symbol.probability);
    } else {
      symbols.push(symbol);
      text += getSeparator(text.slice(-1) + symbol.character, spaceProbability) + symbol.character;
      spaceProbability = 0;
    }
    previousCharacter = symbol.character;
  }
  const digits = symbols.filter(({ character }) => /\d/.test(character));
  return {
    text: text.trim(),
    confidence: symbols.reduce((sum, { probability }) => sum + probability, 0) / Math.max(symbols.length, 1),
    digitConfidence: Math.min(MAX_DIGIT_CONFIDENCE, ...digits.map(({ probability }) => probability)),
  };
}
