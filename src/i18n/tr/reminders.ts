import type { reminders as english } from "../en/reminders";

export const reminders: typeof english = {
  title: "Hatırlatıcılar",
  add: "Hatırlatıcı ekle",
  when: "Ne zaman",
  date: "Tarih",
  time: "Saat",
  presets: {
    today: "Bugün",
    tomorrow: "Yarın",
    nextWeek: "Haftaya",
    nextMonth: "Bir ay sonra",
  },
  note: "Not",
  notePlaceholder: "Ön sipariş açılıyor, mezat bitiyor…",
  notInFuture: "Bu saat geçti. Daha ileri bir zaman seç.",
  discard: {
    title: "Kaydetmeden çıkılsın mı?",
    confirm: "Kaydetmeden çık",
    cancel: "Düzenlemeye devam et",
  },
  due: "Zamanı geldi",
  finishLabel: "Tamamlandı: {title}",
  removeLabel: "Hatırlatıcıyı kaldır: {title}",
  saved: "Hatırlatıcı kaydedildi",
  finished: "Hatırlatıcı tamamlandı",
  reopened: "Hatırlatıcı yeniden açıldı",
  removed: "Hatırlatıcı kaldırıldı",
  permissionDenied:
    "Bildirimler kapalı. Hatırlatıcıların kayıtlı ama uyarı almayacaksın.",
  enableNotifications: "Bildirimleri aç",
  alarmFailed:
    "Bir hatırlatıcının uyarısı kurulamadı. Rafta bir sonraki açılışta tekrar dener.",
  defaultTitle: "Hatırlatıcı",
  defaultBody: "Rafta’dan hatırlatmasını istemiştin.",
  empty: {
    title: "Hatırlatıcı yok",
    message:
      "Çıkış günü, mezat ya da ödünç verdiğin bir parça için uyarı al. Buradan ya da bir parçanın sayfasından ekle.",
  },
};
