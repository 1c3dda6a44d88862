import type { z } from 'zod';
import type { languageSchema } from '../http/field-schemas.ts';
import { LIMITS } from '../limits.ts';
import type { MailMessage } from '../mail/mailer.ts';

export type Language = z.infer<typeof languageSchema>;

/** The code leads the subject, so that it shows in a notification and the phone can offer it for autofill. */
const TEMPLATES: Record<Language, (code: string) => { subject: string; paragraphs: string[] }> = {
  'pt-BR': (code) => ({
    subject: `${code} é o seu código de acesso ao Trecho`,
    paragraphs: [
      `Seu código de acesso ao Trecho é ${code}.`,
      `Digite-o no aplicativo. Ele vale por ${LIMITS.signInCodeLifetimeMinutes} minutos e só pode ser usado uma vez.`,
      'Não passe este código para ninguém. Se não foi você quem pediu, é só ignorar este e-mail.',
    ],
  }),
  en: (code) => ({
    subject: `${code} is your Trecho sign-in code`,
    paragraphs: [
      `Your Trecho sign-in code is ${code}.`,
      `Enter it in the app. It is valid for ${LIMITS.signInCodeLifetimeMinutes} minutes and works only once.`,
      "Don't share this code with anyone. If you didn't ask for it, you can ignore this e-mail.",
    ],
  }),
};

export function composeSignInCodeMail(to: string, code: string, language: Language): MailMessage {
  const { subject, paragraphs } = TEMPLATES[language](code);
  return { to, subject, text: `${paragraphs.join('\n\n')}\n` };
}
