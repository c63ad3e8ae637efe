import type { stats as english } from "../en/stats";

export const stats: typeof english = {
  totalValue: "Toplam değer",
  totalItems: "Toplam parça",
  count: "{count, number}",
  atPurchasePrice: "{count, number} parça alış fiyatıyla sayıldı",
  unpriced: "{count, number} parçanın fiyatı yok",
  otherCurrencies: "{count, number} parça başka para birimlerinde",
  byType: "Türe göre",
  byCondition: "Kondisyona göre",
  noCondition: "Belirtilmemiş",
  chart: {
    title: "Zaman içinde değer",
    firstDay:
      "Başlangıç: {to}. Rafta’yı açtığın her gün grafiğe bir nokta eklenir.",
    unchanged: "{date} tarihine göre değişmedi: {to}.",
    up: "{date} tarihinden beri {change} arttı: {from} iken {to} oldu.",
    down: "{date} tarihinden beri {change} azaldı: {from} iken {to} oldu.",
  },
  snapshotFailed:
    "Bugünün toplamı grafiğe kaydedilemedi. Telefonunun depolama alanı dolmuş olabilir.",
  empty: {
    title: "Henüz istatistik yok",
    message:
      "Koleksiyonunun değerini ve nasıl büyüdüğünü görmek için parça ekle.",
    add: "Parça ekle",
  },
};
