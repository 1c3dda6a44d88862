import { describe, expect, it } from 'vitest';
import { extractSpeech } from './extract-speech.ts';

describe('extractSpeech', () => {
  it.each([
    '',
    ' ...\n',
    ' [BLANK_AUDIO]\n',
    '[MÚSICA DE FUNDO] (vento) ♪',
    'Legendas pela comunidade Amara.org',
    'Obrigado. Obrigado. Tchau, tchau!',
    'Inscreva-se no canal e ative o sininho!',
    'Thanks for watching!',
    ' you',
  ])('finds no speech in %j', (rawTranscript) => {
    expect(extractSpeech(rawTranscript)).toBe('');
  });

  it('drops a hallucination that follows speech', () => {
    expect(extractSpeech(' Pedágio de R$ 1.047,90. Obrigado por assistir!')).toBe('Pedágio de R$ 1.047,90.');
  });

  it('keeps a spoken sentence that starts like a hallucination', () => {
    expect(extractSpeech('E aí, almocei por 35 reais.')).toBe('E aí, almocei por 35 reais.');
  });

  it('joins segments into one line', () => {
    expect(extractSpeech(' Abasteci 620\n reais em Jataí.\n')).toBe('Abasteci 620 reais em Jataí.');
  });
});
