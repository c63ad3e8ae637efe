import type { recommendations as english } from "../en/recommendations";

export const recommendations: typeof english = {
  title: "Öneriler",
  bySeries: "Serilerine devam et",
  byTag: "Etiketlerine göre",
  showMore: "Daha fazla seri göster",
  reasons: {
    nextIssue: "{name} serisinde sıradaki sayı",
    nextVolume: "{name} serisinde sıradaki cilt",
    tag: "{name} etiketinde popüler",
  },
  add: "İstek listesine ekle",
  dismiss: "Gizle",
  added: "İstek listene eklendi: {title}",
  dismissed: "Bir daha önerilmeyecek: {title}",
  loadFailed: "Etiketlerine göre öneriler yüklenemedi. Bağlantını kontrol et.",
  empty: {
    title: "Henüz öneri yok",
    message:
      "Serisi ve numarası olan çizgi roman ve mangalar ekle ya da parçalarını etiketle, öneriler burada görünsün.",
    add: "Parça ekle",
  },
};
