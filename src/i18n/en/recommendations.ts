export const recommendations = {
  title: "Recommendations",
  bySeries: "Continue your series",
  byTag: "For your tags",
  showMore: "Show more series",
  reasons: {
    nextIssue: "Next issue in series {name}",
    nextVolume: "Next volume in series {name}",
    tag: "Popular in tag {name}",
  },
  add: "Add to wishlist",
  dismiss: "Dismiss",
  added: "Added to your wishlist: {title}",
  dismissed: "Will not be suggested again: {title}",
  loadFailed:
    "Could not load suggestions for your tags. Check your connection.",
  empty: {
    title: "Nothing to suggest yet",
    message:
      "Add comics or manga with a series and a number, or tag your items, and suggestions show up here.",
    add: "Add items",
  },
};
