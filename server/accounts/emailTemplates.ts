import { CODE_MINUTES, type CodePurpose } from "@rafta/core/accounts";
import type { Language } from "@rafta/core/text";
import type { Mail } from "../mail";

type EmailContent = Omit<Mail, "to">;

interface Templates {
  withCode(code: string): EmailContent;
  /** Sent when a code would be no use. Only the address's owner learns why. */
  withoutCode: EmailContent;
}

const createComposer =
  (closing: string) =>
  (subject: string, ...paragraphs: string[]): EmailContent => ({
    subject,
    text: [...paragraphs, closing, "Rafta\n"].join("\n\n"),
  });

const composeEnglish = createComposer(
  "If you did not ask for this, ignore this email. Nothing has changed.",
);
const composeTurkish = createComposer(
  "Bunu sen istemediysen bu e-postayı yok sayabilirsin. Hiçbir şey değişmedi.",
);

export const EMAIL_TEMPLATES: Record<
  Language,
  Record<CodePurpose, Templates>
> = {
  en: {
    signup: {
      withCode: (code) =>
        composeEnglish(
          "Your Rafta sign-up code",
          "Enter this code in Rafta to create your account:",
          code,
          `It works once, for ${CODE_MINUTES} minutes.`,
        ),
      withoutCode: composeEnglish(
        "You already have a Rafta account",
        "Someone asked to create a Rafta account with this address, but it already has one.",
        "Sign in with your password, or choose “Forgot password?” in the app.",
      ),
    },
    reset: {
      withCode: (code) =>
        composeEnglish(
          "Your Rafta password reset code",
          "Enter this code in Rafta to choose a new password:",
          code,
          `It works once, for ${CODE_MINUTES} minutes.`,
        ),
      withoutCode: composeEnglish(
        "No Rafta account has this address",
        "Someone asked to reset a Rafta password, but this address has no account.",
        "Try your other addresses, or choose “Create account” in the app.",
      ),
    },
  },
  tr: {
    signup: {
      withCode: (code) =>
        composeTurkish(
          "Rafta kayıt kodun",
          "Hesabını oluşturmak için bu kodu Rafta’ya gir:",
          code,
          `Kod tek kullanımlıktır ve ${CODE_MINUTES} dakika geçerlidir.`,
        ),
      withoutCode: composeTurkish(
        "Zaten bir Rafta hesabın var",
        "Bu adresle yeni bir Rafta hesabı açılmak istendi, ancak adres zaten bir hesaba kayıtlı.",
        "Şifrenle giriş yap ya da uygulamada “Şifremi unuttum”u seç.",
      ),
    },
    reset: {
      withCode: (code) =>
        composeTurkish(
          "Rafta şifre sıfırlama kodun",
          "Yeni bir şifre belirlemek için bu kodu Rafta’ya gir:",
          code,
          `Kod tek kullanımlıktır ve ${CODE_MINUTES} dakika geçerlidir.`,
        ),
      withoutCode: composeTurkish(
        "Bu adrese kayıtlı bir Rafta hesabı yok",
        "Rafta şifreni sıfırlama isteği aldık, ancak bu adrese kayıtlı bir hesap yok.",
        "Diğer adreslerini dene ya da uygulamada “Hesap oluştur”u seç.",
      ),
    },
  },
};
