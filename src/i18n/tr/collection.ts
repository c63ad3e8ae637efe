import type { collection as english } from "../en/collection";

export const collection: typeof english = {
  allTypes: "Tümü",
  searchPlaceholder: "Koleksiyonunda ara",
  scanToCheck: "Bende var mı? Tara",
  select: "Seç",
  selectAll: "Tümünü seç",
  selectNone: "Seçimi kaldır",
  stopSelecting: "Seçimden çık",
  selectedCount: "{count, plural, =0 {Parça seç} other {# parça seçildi}}",
  unreadableData:
    "Koleksiyonunun bir bölümü okunamadı. Geri kalan her şey burada; hasarlı bölüm de olduğu gibi saklanıyor.",
  empty: {
    title: "Henüz parça yok",
    message: "Barkod tara, elle gir ya da elindeki listeyi içe aktar.",
  },
  noResults: {
    title: "Eşleşen parça yok",
    message: "Daha az kelimeyle dene ya da bir filtreyi kaldır.",
    showAll: "Tümünü göster",
  },
  view: {
    title: "Görünüm",
    modes: { rows: "Liste", grid: "Kapaklar", series: "Serilere göre" },
    details: {
      rows: "Her satırda bir parça",
      grid: "Kapak fotoğrafları yan yana",
      series: "Elindeki ve eksik olan sayılar",
    },
  },
  sort: {
    title: "Sırala",
    direction: "Yön",
    fields: {
      title: "Başlık",
      added: "Eklenme tarihi",
      price: "Fiyat",
      released: "Çıkış tarihi",
    },
    ascending: {
      title: "A’dan Z’ye",
      added: "Önce eski",
      price: "Artan",
      released: "Önce eski",
    },
    descending: {
      title: "Z’den A’ya",
      added: "Önce yeni",
      price: "Azalan",
      released: "Önce yeni",
    },
  },
  filter: {
    title: "Filtrele",
    favorites: "Favoriler",
    favoritesOnly: "Yalnızca favoriler",
    minPrice: "En düşük fiyat",
    maxPrice: "En yüksek fiyat",
    reversedRange: "En düşük fiyatın altında olamaz.",
    mixedCurrencies: "İki fiyatta da aynı para birimini kullan.",
    clear: "Temizle",
    apply: "{count, number} parçayı göster",
    active: "Etkin filtreler",
    remove: "Filtreyi kaldır: {label}",
  },
  series: {
    none: "Serisi olmayanlar",
    missing: "Eksik",
    showMore: "Daha fazla",
    addToWishlist: "İstek listesine ekle: {number}",
    onWishlist: "{number} istek listende",
    added: "{title} istek listene eklendi",
  },
  bulk: {
    open: "Değiştir",
    title: "{count, number} parçayı değiştir",
    apply: "Uygula",
    addTags: "Etiket ekle",
    removeTags: "Etiket kaldır",
    moveToWishlist: "İstek listesine taşı",
    clear: "Hepsinde temizle",
    currencyHint: "Tutarlar aynı kalır, kur çevrilmez.",
    updated:
      "{count, plural, =0 {Hiçbir parça değişmedi.} other {# parça değişti.}}",
    skipped: {
      tagLimit:
        "{count, number} parça atlandı: bir parçada en fazla 20 etiket olabilir.",
      otherCurrency:
        "{count, number} parça atlandı: fiyatı başka para biriminde.",
      otherType: "{count, number} parça atlandı: o türde bu alan yok.",
    },
    moved: "{count, number} parça istek listesine taşındı",
    deleteTitle: "{count, number} parça silinsin mi?",
    deleteMessage: "Sildiklerin {days} gün boyunca Son silinenler’de kalır.",
    deleted: "{count, number} parça silindi",
  },
  tags: {
    search: "Etiket ara",
    noResults: "Eşleşen etiket yok",
    emptyTitle: "Henüz etiket yok",
    emptyMessage:
      "Parçalarına verdiğin etiketleri burada yeniden adlandırabilir, birleştirebilir ya da kaldırabilirsin.",
    name: "Etiket adı",
    invalidName:
      "Virgül ve noktalı virgül olmadan, 1–{limit} karakterlik tek bir etiket yaz.",
    rename: "Adını değiştir",
    renameHint: "İki etiketi birleştirmek için diğerinin adını yaz.",
    merge: "Birleştir",
    mergeHint: "“{tag}” etiketi zaten var. İkisi tek etiket olacak.",
    renamed: "“{tag}” artık “{newName}”",
    remove: "Etiketi kaldır",
    removeTitle: "“{tag}” kaldırılsın mı?",
    removeMessage:
      "Etiket {count, number} parçadan kaldırılır. Hiçbir parça silinmez.",
    confirmRemove: "Kaldır",
    removed: "“{tag}” kaldırıldı",
  },
  deleted: {
    title: "Son silinenler",
    emptyTitle: "Silinmiş parça yok",
    retention:
      "Sildiğin parçalar fotoğraflarıyla birlikte {days} gün burada kalır.",
    daysLeft: "{count, plural, one {Son gün} other {# gün kaldı}}",
    itemTitle: "Silinen parça",
    conflictCopy: "Önceki sürüm",
    conflictMessage:
      "Bu parça iki cihazda birden değişti ve son değişiklik korundu. Geri yüklersen bu sürüm ayrı bir parça olarak eklenir.",
    restore: "Geri yükle",
    restoreItem: "Geri yükle: {title}",
    restoreAll: "Tümünü geri yükle",
    restored: "{count, number} parça geri yüklendi",
    purge: "Kalıcı olarak sil",
    purgeAll: "Tümünü sil",
    purgeTitle: "{count, number} parça kalıcı olarak silinsin mi?",
    purgeMessage: "Bu işlem geri alınamaz.",
    purged: "{count, number} parça kalıcı olarak silindi",
  },
};
