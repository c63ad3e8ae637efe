import type { wishlist as english } from "../en/wishlist";

export const wishlist: typeof english = {
  add: "İstek listesine ekle",
  search: "İstek listende ara",
  target: "Hedef {price}",
  noTarget: "Hedef fiyat yok",
  gotIt: "Aldım",
  purchaseTitle: "Kaça aldın?",
  priceHint:
    "{quantity, plural, =1 {} other {Bir adedin fiyatı. }}Boş bırakabilirsin.",
  moved: "Koleksiyonuna taşındı: {title}",
  noMatches: {
    title: "İstek listende yok",
    message: "Daha az kelimeyle ya da bir seri veya etiket adıyla dene.",
  },
  empty: {
    title: "İstek listen boş",
    message: "Peşinde olduğun parçaları ve vereceğin fiyatı burada tut.",
  },
};
