import type { account as english } from "../en/account";

export const account: typeof english = {
  title: "Hesap",
  email: "E-posta",
  password: "Şifre",
  showPassword: "Şifreyi göster",
  hidePassword: "Şifreyi gizle",
  passwordHint: "En az {min} karakter.",
  signIn: {
    heading: "Koleksiyonunu yedekle",
    description:
      "Giriş yap, parçaların ve fotoğrafların tüm cihazlarında olsun. Rafta’yı hesapsız da kullanabilirsin.",
    submit: "Giriş yap",
    forgotPassword: "Şifremi unuttum",
    noAccount: "Hesabın yok mu?",
    revoked:
      "Oturumun kapandı. Koleksiyonun bu telefonda duruyor; eşitlemek için yeniden giriş yap.",
  },
  signedInAs: "Giriş yapılan hesap",
  signOut: {
    submit: "Çıkış yap",
    hint: "Çıkış yaptığında koleksiyonun bu telefonda kalır.",
    failed: "Çıkış yapılamadı. Tekrar dene.",
  },
  signup: {
    title: "Hesap oluştur",
    heading: "E-posta adresinle başla",
    description:
      "Adresin sana ait olduğunu doğrulamak için bir kod göndereceğiz.",
    passwordLabel: "Şifre",
    submit: "Hesap oluştur",
    success: "Hesabın hazır",
  },
  reset: {
    title: "Şifre sıfırlama",
    heading: "Şifreni mi unuttun?",
    description: "Yeni bir şifre belirlemen için e-postana kod göndereceğiz.",
    passwordLabel: "Yeni şifre",
    submit: "Şifreyi değiştir",
    success: "Şifren değişti. Diğer cihazlarındaki oturumlar kapatıldı.",
  },
  code: {
    label: "Kod",
    hint: "{digits} haneli, {minutes} dakika geçerli.",
    send: "Kod gönder",
    heading: "E-postanı kontrol et",
    description:
      "Kodu gir ve bir şifre belirle. E-posta gelmediyse spam klasörüne bak.",
    changeEmail: "Başka bir adres kullan",
    resend: "Yeni kod gönder",
    resent: "Yeni kod gönderildi. Önceki kod artık geçersiz.",
  },
  deletion: {
    title: "Hesabı sil",
    warning:
      "Hesabın ve içinde yedeklenen tüm parçalar, fotoğraflar ve hatırlatıcılar kalıcı olarak silinir.",
    eraseDevice: "Bu cihazdaki verileri de sil",
    eraseDetail:
      "İşaretlemezsen koleksiyonun ve fotoğrafların bu cihazda kalır.",
    confirmTitle: "Hesabın silinsin mi?",
    confirmKeep: "Yedeğin geri getirilemez. Koleksiyonun bu cihazda kalır.",
    confirmErase:
      "Hem yedeğin hem de bu cihazdaki koleksiyonun silinecek. İkisi de geri getirilemez.",
    confirm: "Kalıcı olarak sil",
    successTitle: "Hesabın silindi",
    kept: "Koleksiyonun bu cihazda duruyor.",
    erased: "Bu cihazdaki veriler de silindi.",
    eraseFailed:
      "Bu cihazdaki verilerin tamamı silinemedi. Kalanları silmek için Rafta’yı kaldır.",
    signedOutTitle: "Giriş yapmadın",
    signedOutMessage: "Silmek istediğin hesaba giriş yap.",
  },
  fieldErrors: {
    emailInvalid: "ad@example.com gibi bir e-posta adresi gir.",
    passwordMissing: "Şifreni gir.",
    passwordShort: "En az {min} karakter kullan.",
    passwordLong: "En fazla {max} karakter kullan.",
    codeInvalid: "E-postadaki {digits} haneli kodu gir.",
  },
  errors: {
    wrongCredentials: "E-posta ya da şifre yanlış.",
    wrongPassword: "Şifre yanlış.",
    wrongCode:
      "Kod yanlış ya da süresi dolmuş. Kontrol et ya da yeni kod iste.",
    tooManyRequests:
      "Çok fazla deneme yapıldı. {minutes} dakika sonra tekrar dene.",
    tooManyRequestsHours:
      "Çok fazla deneme yapıldı. {hours} saat sonra tekrar dene.",
    mailFailed: "E-posta gönderilemedi. Adresi kontrol edip tekrar dene.",
    unreachable: "Rafta’ya ulaşılamadı. Bağlantını kontrol edip tekrar dene.",
    failed: "Bir şeyler ters gitti. Biraz sonra tekrar dene.",
  },
};
