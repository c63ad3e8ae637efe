import type { Mailer } from "../../server/mail";

export const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, "  | ")}`);
  },
};
