import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Ayarlar",
  accountHint: "Yedekleme ve eşitleme için giriş yap",
  import: "İçe aktar",
  export: "Dışa aktar",
  discover: "Keşfet",
  news: "Haberler",
  recommendations: "Öneriler",
  language: "Dil",
  systemLanguage: "Telefonun dili",
  defaultCurrency: "Varsayılan para birimi",
  deleteAccount: "Hesabı sil",
  about: {
    title: "Hakkında",
    tagline: "Rafında ne varsa cebinde.",
    version: "Sürüm {version}",
    privacy: "Gizlilik",
    privacyTopics: {
      device:
        "Koleksiyonun ve fotoğrafların bu telefonda durur; hesap ya da internet gerekmez.",
      server:
        "Kod ararken kod ve parçanın türü Rafta’nın sunucusuna gider. Öneriler için en çok kullandığın üç etiket gönderilir.",
      account:
        "Giriş yaparsan e-posta adresin, parçaların, hatırlatıcıların ve fotoğrafların Rafta’nın sunucusunda saklanır. Hesabını silince hepsi silinir.",
      tracking:
        "Rafta seni izlemez ve her fotoğraftan konum bilgisini çıkarır. Android’de Google’ın barkod okuyucusu telefonda çalışır ve Google’a kullanım istatistiği gönderebilir.",
    },
    credits: "Katalog verileri",
  },
};
