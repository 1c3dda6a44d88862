/** Sound annotations such as [BLANK_AUDIO], (música), *risos* and ♪. */
const SOUND_ANNOTATION = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*|[♪♫]/g;
const SENTENCE_BOUNDARY = /(?<=[.!?…])\s+/;

/** Whisper was trained on subtitled videos, and emits their credits and closing lines when it hears no speech. */
const HALLUCINATED_SENTENCES = [
  /^(legendas?|legendado|transcrição e legendas?|subtitles) (por|pela|by)\b\D*$/,
  /^legendas? \p{L}+ \p{L}+$/u,
  /^(muito )?obrigad[oa]( por assistir(em)?( ao vídeo)?| pela atenção| a todos)?$/,
  /^(não se esqueça de )?(se inscrev(a|er)|inscreva se) no (nosso )?canal\D*$/,
  /^(tchau( tchau)?|até (a próxima|o próximo vídeo)|e aí|música)$/,
  /^(thank you|thanks)( (so|very) much)?( for watching)?$/,
  /^(you|bye( bye)?|please subscribe\D*)$/,
];

function isHallucinated(sentence: string): boolean {
  const words = sentence.toLowerCase().match(/[\p{L}\p{N}]+/gu);
  return !words || HALLUCINATED_SENTENCES.some((pattern) => pattern.test(words.join(' ')));
}

/** Gives the spoken part of a Whisper transcript on one line; empty when nothing was said. */
export function extractSpeech(rawTranscript: string): string {
  return rawTranscript
    .replace(SOUND_ANNOTATION, ' ')
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => !isHallucinated(sentence))
    .join(' ');
}
