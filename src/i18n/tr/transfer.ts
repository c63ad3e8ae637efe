import type { transfer as english } from "../en/transfer";

export const transfer: typeof english = {
  import: {
    title: "İçe aktar",
    introTitle: "Elindeki listeyi getir",
    introMessage:
      "Excel’den ya da başka bir uygulamadan aldığın CSV’yi veya bir Rafta dosyasını seç. Eklemeden önce önizlemeyi görürsün.",
    limits:
      "CSV ya da JSON, en fazla {rows, number} satır ve {megabytes}\u00A0MB",
    chooseFile: "Dosya seç",
    changeFile: "Dosyayı değiştir",
    rows: "{count, number} satır",
    confirm: "{count, number} parçayı içe aktar",
  },
  errors: {
    readFailed:
      "Bu dosya açılamadı. Buluttaysa önce telefonuna indirip tekrar dene.",
    tooLarge:
      "Bu dosya {megabytes} MB’tan büyük. Daha küçük dosyalara bölüp tek tek içe aktar.",
    tooManyRows:
      "Bu dosyada {rows, number} satırdan fazlası var. Daha küçük dosyalara bölüp tek tek içe aktar.",
    tooManyColumns:
      "Bu dosyada {columns} sütundan fazlası var. Gerekmeyenleri silip tekrar dene.",
    workbook:
      "Rafta çalışma kitaplarını açamaz. Sayfayı Excel ya da Numbers’ta CSV UTF-8 olarak kaydedip o dosyayı seç.",
    notUtf8:
      "Bu dosya UTF-8 metni değil, harfler bozuk çıkar. CSV UTF-8 olarak kaydedip yeniden seç.",
    noRows: "Bu dosyada içe aktarılacak satır yok. Başka bir dosya seç.",
    malformedQuotes:
      "{row, number}. satırda yanlış yerde bir tırnak işareti var ya da dosya orada kesilmiş. O satırı düzelt ya da dosyayı tablo programından yeniden kaydet.",
    malformedJson:
      "Bu JSON dosyası yarım kalmış ya da içinde fazladan virgül gibi bir yazım hatası var. Düzelt ya da yeniden dışa aktar.",
    unknownJson:
      "Bu JSON dosyasında parça listesi yok. Bir Rafta dosyası seç ya da diğer uygulamadan CSV al.",
    newerVersion:
      "Bu dosya Rafta’nın daha yeni bir sürümüyle oluşturulmuş. Uygulamayı güncelleyip tekrar dene.",
  },
  questions: {
    type: "Bu parçaların türü ne?",
    typeForSomeRows: "Türü boş olan satırlar hangi türden?",
    decimalMark: "“{column}” sütununda {value} gibi fiyatlar nasıl yazılmış?",
    dateOrder: "“{column}” sütununda {value} gibi tarihler nasıl yazılmış?",
    decimalPoint: "Ondalık ayracı nokta",
    decimalComma: "Ondalık ayracı virgül",
    dayFirst: "Önce gün",
    monthFirst: "Önce ay",
    duplicateHeader: "{field} için hangi “{column}” sütunu kullanılsın?",
    needsTitle: "Başlıkların bulunduğu sütunu seç.",
    needsType: "Önizlemeyi görmek için bir tür seç.",
    needsAnswer: "Devam etmek için “{column}” ile ilgili soruyu yanıtla.",
  },
  columns: {
    title: "Sütunlar",
    change: "Sütunları değiştir",
    numbered: "{number}. sütun",
    allUsed: "Bütün sütunlar içe aktarılacak.",
    omittedList: "Alınmayanlar: {columns}",
    omitted: "Alınmayacak",
    omit: "Bu sütunu alma",
    native: "Rafta’nın kendi verisi",
    onWishlist: "İstek listesinde mi (evet/hayır)",
    titleFromSeries: "Başlıkları seri ve sayıdan oluştur",
    hasHeader: "Sütun adları {row, number}. satırda",
    rowsAboveHeader: "Üstündeki satırlar alınmaz.",
    currency: "Para birimi yazılmamış fiyatlar",
    changeCurrency: "Para birimi: {currency}",
  },
  preview: {
    title: "Önizleme",
    valid: "{count, number} geçerli",
    invalid: "{count, number} geçersiz",
    importedBefore: "{count, number} önceden aktarılmış",
    warnings: "Bakılacak {count, number} değer",
    importAgain: "Bunları yeniden aktar",
    importAgainDetail:
      "Önceden aktarılan satırlar, yeni parça olarak eklemezsen atlanır.",
    moreRows: "ve {count, number} satır daha",
  },
  diagnostics: {
    row: "{row, number}. satır",
    missingTitle: "başlık eksik",
    invalidType: "tür geçersiz",
    importedBefore: "önceden aktarılmış",
    invalidAmount: "en fazla 2 ondalıklı bir fiyat değil",
    invalidDate: "yılı 4 haneli bir tarih değil",
    invalidNumber: "geçerli aralıkta bir tam sayı değil",
    unknownValue: "tanınmadı",
    overLimit: "alanına sığmıyor",
    otherCurrency: "parçanın para biriminde değil",
    lostDigits: "tablo programı yuvarlamış, haneleri eksik",
    extraCells: "sütundan çok hücre var, değerler kaymış olabilir",
    missingCells: "hücreleri eksik, dosya kesilmiş olabilir",
    notesTruncated: "notlar doldu, bu kısım alınmadı",
  },
  summary: {
    title: "İçe aktarma bitti",
    nothingAdded: "Hiçbir şey eklenmedi",
    added: "{count, number} parça eklendi",
    skipped: "{count, number} satır atlandı",
    skippedHeading: "Atlananlar",
    warningsHeading: "Eklendi, değer Notlar’a yazıldı",
    importedBeforeHeading: "Zaten Rafta’da",
    missingPhotos:
      "{count, number} fotoğraf artık ne bu telefonda ne de yedeğinde olduğu için geri getirilemedi.",
    viewItems: "Koleksiyonu gör",
    importAnother: "Başka dosya aktar",
  },
  export: {
    title: "Dışa aktar",
    format: "Biçim",
    formats: { csv: "CSV", json: "JSON" },
    formatDetails: {
      csv: "Excel, Numbers ve Google E-Tablolar’da açılır",
      json: "Yedek için en uygunu",
    },
    scope: "Parçalar",
    scopes: {
      all: "Tümü",
      owned: "Yalnızca koleksiyon",
      wishlist: "Yalnızca istek listesi",
    },
    photos:
      "Dosyada fotoğrafların kendisi değil, yalnızca adları bulunur. Fotoğraflar, giriş yaptığında eşitlemeyle yedeklenir.",
    confirm: "Dosyayı dışa aktar",
    partsTitle: "Dosyalar",
    partsMessage:
      "Her biri yeniden içe aktarılabilsin diye liste {count, number} dosyaya bölündü. Hepsini kaydet.",
    part: "Dosya {number}/{count}",
    nextPart: "{number}. dosyayı dışa aktar ({number}/{count})",
    failed:
      "Dışa aktarılamadı. Telefonunun depolama alanı dolmuş olabilir: biraz yer açıp tekrar dene.",
    emptyTitle: "Henüz dışa aktarılacak bir şey yok",
    emptyMessage: "Parça ekledikten sonra hepsini buradan dışa aktarabilirsin.",
    addItem: "Parça ekle",
  },
};
