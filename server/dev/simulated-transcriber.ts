import type { Transcriber } from '../src/assistant/transcription/transcriber.ts';

const TRANSCRIPTS = { 'pt-BR': 'Abasteci 620 reais', en: 'I spent 620 reais on fuel' };

/** Stands in for the transcription server: every recording yields a Fuel draft of R$ 620.00. */
export const transcribeSimulated: Transcriber = async ({ language }) => ({
  text: TRANSCRIPTS[language],
  simulated: true,
});
