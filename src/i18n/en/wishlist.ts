export const wishlist = {
  add: "Add to wishlist",
  search: "Search your wishlist",
  target: "Target {price}",
  noTarget: "No target price",
  gotIt: "Got it",
  purchaseTitle: "What did you pay?",
  priceHint:
    "{quantity, plural, =1 {} other {For one copy. }}You can leave it empty.",
  moved: "Moved to your collection: {title}",
  noMatches: {
    title: "Not on your wishlist",
    message: "Try fewer words, or a series or tag name.",
  },
  empty: {
    title: "Your wishlist is empty",
    message: "Keep track of what you are hunting for and what you would pay.",
  },
};
