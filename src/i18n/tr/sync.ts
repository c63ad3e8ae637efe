import type { sync as english } from "../en/sync";

export const sync: typeof english = {
  title: "Yedekleme ve eşitleme",
  syncNow: "Şimdi eşitle",
  status: {
    syncing: "Eşitleniyor…",
    incomplete: "Güncel değil",
    complete: "Her şey yedeklendi",
  },
  changesWaiting: "{count, number} değişiklik bekliyor",
  photosWaiting: "{count, number} fotoğraf bekliyor",
  changesReceived: "{count, number} değişiklik alındı",
  lastSync: "Son eşitleme: {date}, {time}",
  lastSyncToday: "Son eşitleme: bugün {time}",
  neverSynced: "Henüz eşitlenmedi",
  rejected:
    "Sunucunun kabul etmediği {count, number} değişiklik yalnızca bu telefonda duruyor. Rafta’yı güncelle ya da düzenleyip yeniden kaydet.",
  uploadFailed: "{count, number} fotoğraf yedeklenemedi. {reason}",
  retryUpload: "Yeniden yükle",
  errors: {
    unreachable: "Sunucuya ulaşılamıyor. Bağlantını kontrol et.",
    storageFailed:
      "Telefonunun depolama alanı dolmuş olabilir. Biraz yer açıp tekrar dene.",
    appOutdated: "Eşitlemeye devam etmek için Rafta’yı güncelle.",
    quotaFull:
      "Hesabında yeni fotoğraflara yer kalmadı. Gerekmeyenleri kaldır.",
    diskFull: "Sunucuda şu an fotoğraflar için yer yok.",
    failed: "Sunucuda bir sorun çıktı. Birazdan tekrar dene.",
  },
  switch: {
    title: "{count, number} parça bu hesaba kopyalansın mı?",
    message:
      "Bu telefondaki koleksiyon {sourceEmail} hesabına ait; sen ise {targetEmail} ile giriş yapıyorsun. Hangisini seçersen seç, hiçbir şey silinmez.",
    keep: "Ayrı tut",
    copy: "Bu hesaba kopyala",
    cancel: "Girişten vazgeç",
  },
  otherArchive: {
    title: "Bu telefondaki diğer koleksiyon",
    message:
      "{email} hesabına ait {count, number} parça bu hesaptan ayrı tutuluyor.",
    copied: "{count, number} parça kopyalandı",
  },
  signOut: {
    title: "Yedeklenmemiş değişiklikler var",
    message:
      "Son değişikliklerin bu telefonda kalır ve yeniden giriş yaptığında gönderilir.",
    confirm: "Yine de çıkış yap",
  },
  deletion: {
    downloading: "Fotoğrafların bu telefona kaydediliyor…",
    blocked:
      "Koleksiyonun önce bu telefona kaydedilemediği için hesabın silinmedi. {reason}",
  },
};
