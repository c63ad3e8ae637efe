import type { news as english } from "../en/news";

export const news: typeof english = {
  title: "Haberler",
  refresh: "Yenile",
  offline: "Çevrimdışı — kayıtlı haberler gösteriliyor",
  empty: {
    title: "Henüz haber yok",
    message: "Şu anda senin dilinde haber bulunmuyor.",
  },
  error: {
    title: "Haberler yüklenemedi",
    message:
      "Bağlantını kontrol et. Bir kez yüklenen başlıklar telefonunda kalır.",
  },
};
