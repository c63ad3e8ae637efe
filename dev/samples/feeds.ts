import type { ItemType } from "@rafta/core/item";
import type { Language } from "@rafta/core/text";

export interface SampleFeed {
  name: string;
  language: Language;
  types: ItemType[];
  format: "rss" | "atom";
  headlines: string[];
}

/** Written for this project. They report no real event. */
export const SAMPLE_FEEDS: SampleFeed[] = [
  {
    name: "Sample Comics Feed",
    language: "en",
    types: ["comic", "manga"],
    format: "rss",
    headlines: [
      "Bags, boards and boxes: how to store single issues",
      "Five ways to tell a first printing from a reprint",
      "Why manga pages turn yellow, and how to slow it down",
    ],
  },
  {
    name: "Sample Cards Feed",
    language: "en",
    types: ["card"],
    format: "atom",
    headlines: [
      "Centring, corners, edges, surface: reading a card’s grade",
      "Sleeves, top loaders or binders?",
    ],
  },
  {
    name: "Sample Models Feed",
    language: "en",
    types: ["figure", "model_car"],
    format: "rss",
    headlines: [
      "Lighting a display case without fading the paint",
      "From 1:64 to 1:18: how much shelf each scale takes",
    ],
  },
  {
    name: "Örnek Çizgi Roman Akışı",
    language: "tr",
    types: ["comic", "manga"],
    format: "rss",
    headlines: [
      "Poşet, karton, kutu: fasiküller nasıl saklanır?",
      "İlk baskıyı yeni baskıdan ayırmanın beş yolu",
      "Manga sayfaları neden sararır, nasıl korunur?",
    ],
  },
  {
    name: "Örnek Kart Akışı",
    language: "tr",
    types: ["card"],
    format: "atom",
    headlines: [
      "Merkezleme, köşe, kenar, yüzey: kart derecesi nasıl okunur?",
      "Kılıf mı, sert koruyucu mu, albüm mü?",
    ],
  },
  {
    name: "Örnek Model Akışı",
    language: "tr",
    types: ["figure", "model_car"],
    format: "rss",
    headlines: [
      "Boyayı soldurmadan vitrin aydınlatmak",
      "1:64’ten 1:18’e: hangi ölçek rafta ne kadar yer tutar?",
    ],
  },
];
