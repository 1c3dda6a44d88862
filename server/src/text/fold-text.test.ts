import { expect, it } from 'vitest';
import { createNameKey, foldText } from './fold-text.ts';

it('folds case and accents', () => {
  expect(foldText('Pedágio em SÃO JOÃO, açaí')).toBe('pedagio em sao joao, acai');
});

it('drops spaces and punctuation from a name key', () => {
  expect(createNameKey("Santa Bárbara d'Oeste")).toBe('santabarbaradoeste');
});
