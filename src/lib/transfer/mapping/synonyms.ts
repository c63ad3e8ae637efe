import type { Condition, ItemType, Status } from "@rafta/core/item";

// Each value is a comma-separated list of English and Turkish synonyms of its
// key. Matching ignores case, accents, spaces and punctuation, reads "#" as
// "no", and accepts the key itself.

/** The headers of each assignable field, in order of precedence. */
export const HEADER_SYNONYMS = {
  title: `name, item name, item title, card name, product name, book title,
    comic title, figure name, model name, başlık, ad, adı, isim, ismi, ürün adı,
    kitap adı, eser adı, kart adı, figür adı, model adı, item, product, ürün,
    casting, model, card, kitap, eser`,
  type: `item type, collection type, tür, türü, tip, tipi, ürün türü, category,
    kategori, kind, cins`,
  series: `series name, series title, seri, serisi, seri adı, dizi, franchise`,
  issueNumber: `issue, issue no, sayı, sayısı, sayı no, sayı cilt, cilt sayı,
    issue volume, issue nr, number, numara`,
  volume: `vol, volume number, volume no, cilt, cilt no, cilt numarası`,
  set: `set name, expansion, set adı, seti`,
  cardNumber: `card no, collector number, collector no, kart no, kart numarası`,
  publisher: `yayınevi, yayıncı, yayınevi marka, publisher brand,
    manufacturer publisher`,
  brand: `marka, markası, manufacturer, maker, üretici, marka yayınevi`,
  scale: `ölçek, ölçeği`,
  releaseDate: `released, publish date, publication date, date published,
    published, çıkış tarihi, yayın tarihi, basım tarihi, release year,
    year published, publication year, çıkış yılı, yayın yılı, basım yılı, year,
    yıl, yılı`,
  condition: `kondisyon, kondisyonu, durum, durumu, cond`,
  grade: `grading, derece, derecesi`,
  purchasePrice: `price paid, paid, price bought, buy price, cost, alış fiyatı,
    alış, alım fiyatı, satın alma fiyatı, ödenen, maliyet, price, fiyat, fiyatı`,
  currentValue: `my value, value, güncel değer, güncel değeri, değer, değeri,
    piyasa değeri, güncel fiyat, estimated value, market value, current price,
    covrprice value, market price, trend, market, worth`,
  targetPrice: `target, hedef fiyat, hedef fiyatı`,
  currency: `purchase price currency, para birimi, döviz, döviz cinsi`,
  quantity: `qty, copies, owned copies, count, adet, adedi, miktar`,
  status: `collection status, owned, in collection, have, bende var mı,
    bende var, var mı, sahiplik, durum, durumu`,
  onWishlist: `wishlist, wished, wanted, istek listesi, istek listesinde mi`,
  favorite: `favourite, fav, starred, favori`,
  code: `barcode, barkod, isbn13, ean isbn13, ean13, ean, upc, jan, gtin, isbn,
    isbn10, upc isbn10, barkod no, kod`,
  tags: `tag, labels, bookshelves, etiketler, etiket`,
  notes: `note, private notes, my notes, comments, comment, remarks, notlar,
    not, açıklama, yorum, full title`,
} as const;

export const TYPE_SYNONYMS: Record<ItemType, string> = {
  comic: `comics, comic book, comic books, graphic novel, çizgi roman,
    çizgi romanlar, grafik roman, fumetti`,
  manga: `mangas, mangalar, manhwa, manhua`,
  figure: `figures, action figure, figurine, statue, statues, figür, figürler,
    aksiyon figürü, heykel, büst`,
  card: `cards, trading card, trading cards, tcg, kart, kartlar,
    koleksiyon kartı, oyun kartı`,
  model_car: `model cars, car, cars, diecast, diecast car, model araba,
    model arabalar, araba, maket araba, model araç`,
};

export const STATUS_SYNONYMS: Record<Status, string> = {
  owned: `own, have, collection, in collection, for sale, bende, bende var,
    sahibim, koleksiyon, koleksiyonda, alındı, mevcut`,
  wishlist: `wish, wished, on wishlist, want, wanted, ordered, on order,
    preorder, preordered, istek, istek listesi, istek listesinde, istiyorum,
    alınacak, aranıyor, eksik, sipariş, ön sipariş`,
};

// "Lightly Played" is second on one grading scale, "Light Played" fifth on another.
export const CONDITION_SYNONYMS: Record<Condition | "none", string> = {
  mint: `m, mt, gem mint, gem mt, new, sealed, misb, sıfır, yeni, kusursuz`,
  near_mint: `nm, nm m, nm mt, near mint mint, like new, sıfır gibi,
    sıfır ayarında, yeni gibi, sıfıra yakın`,
  very_good: `vg, excellent, ex, lightly played, slightly played, very fine, vf,
    vf nm, very fine near mint, çok iyi`,
  good: `g, gd, light played, moderately played, mp, fine, fn, fn vf, vg fn,
    fine very fine, very good fine, iyi`,
  fair: `fr, played, pl, heavily played, hp, acceptable, orta, idare eder`,
  poor: `pr, damaged, dmg, kötü, hasarlı, yıpranmış`,
  none: `ng, no grade, ng no grade, ungraded`,
};

export const BOOLEAN_SYNONYMS = {
  yes: `y, true, 1, x, ✓, ✔, ★, evet, e, var, doğru`,
  no: `n, false, 0, hayır, h, yok, yanlış`,
} as const;

/** Labels of the totals row at the end of a spreadsheet. */
export const TOTAL_SYNONYMS = {
  total: `totals, grand total, sum, toplam, genel toplam`,
} as const;
