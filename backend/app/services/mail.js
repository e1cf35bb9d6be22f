import nodemailer from 'nodemailer';
import { CODE_LIFETIME } from '#core/limits.js';
import { MINUTE, SECOND } from '#core/time.js';

const MINUTES = CODE_LIFETIME / MINUTE;

const CODE_MAIL = {
  en: (code) => ({
    subject: 'Your Personality Dating code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${MINUTES} minutes. If you did not ask for it, you can ignore this message.\n`,
  }),
  es: (code) => ({
    subject: 'Tu código de Personality Dating',
    text: `Tu código de acceso es ${code}\n\nSirve una sola vez, durante ${MINUTES} minutos. Si no lo pediste, puedes ignorar este mensaje.\n`,
  }),
};

export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) {
    return {
      sendCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
    };
  }
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
  });
  return {
    sendCode: ({ email, code, language = 'en' }) =>
      transport.sendMail({ from: mailFrom, to: { address: email }, ...CODE_MAIL[language](code) }),
  };
}
