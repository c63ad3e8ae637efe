import type { pro as english } from "../en/pro";

export const pro: typeof english = {
  title: "Rafta Pro",
  offer: {
    title: "Rafın, reklamsız",
    message:
      "Bütün özellikler ücretsiz. Pro reklamları kaldırır ve Rafta’ya destek olur.",
  },
  active: {
    title: "Rafta Pro senin",
    message: "Rafta’ya destek olduğun için teşekkürler.",
  },
  unavailable: {
    title: "Bu sürümde satış yok",
    message: "Reklam göstermez, bütün özellikler zaten senin.",
  },
  benefits: {
    noAds: "Hiçbir listede reklam yok",
    restorable: "Aynı mağaza hesabıyla yeni telefonuna geri yüklenir",
    offline: "Bağlantı olmadan {days} güne kadar açık kalır",
  },
  expired:
    "Satın alımın {days} günden uzun süredir doğrulanamadı. İnternete bağlanınca Pro kendiliğinden geri gelir. Yeniden satın alman gerekmez.",
  purchase: "Pro’yu satın al",
  restore: "Satın alımı geri yükle",
  results: {
    purchased: "Pro açıldı. Reklamlar kalktı.",
    restored: "Satın alımın geri yüklendi. Reklamlar kalktı.",
    nothingToRestore: "Bu mağaza hesabıyla Pro satın alınmamış.",
    unreachable: "Mağazaya ulaşılamadı. Bağlantını kontrol edip tekrar dene.",
  },
};
