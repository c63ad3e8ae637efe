import type { scanner as english } from "../en/scanner";

export const scanner: typeof english = {
  title: "Tara",
  typeCode: "Kodu yaz",
  aimHint: "Barkodu çerçeveye sığdır",
  readingAddOn: "Sayı numarası okunuyor…",
  torch: "Fener",
  allow: "Kameraya izin ver",
  openSettings: "Ayarları aç",
  denied: {
    title: "Taramak için kamera izni gerekiyor",
    message:
      "Kamera erişimi kapalı. Barkodlar telefonunda okunur, kameranın gördükleri hiçbir yere gönderilmez. İstersen kodu elle de yazabilirsin.",
  },
  failed: {
    title: "Kamera açılamadı",
    message:
      "Başka bir uygulama kullanıyor olabilir. Tekrar dene ya da kodu yaz.",
  },
};
