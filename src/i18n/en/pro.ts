export const pro = {
  title: "Rafta Pro",
  offer: {
    title: "Your shelf, without ads",
    message: "Every feature is free. Pro removes the ads and supports Rafta.",
  },
  active: {
    title: "You have Rafta Pro",
    message: "Thank you for supporting Rafta.",
  },
  unavailable: {
    title: "This build sells nothing",
    message: "It shows no ads, and every feature is already yours.",
  },
  benefits: {
    noAds: "No banner on any list",
    restorable: "Restores on a new phone with the same store account",
    offline: "Stays on for up to {days} days without a connection",
  },
  expired:
    "Your purchase could not be checked for over {days} days. Go online and Pro comes back by itself. You do not need to buy it again.",
  purchase: "Buy Pro",
  restore: "Restore purchase",
  results: {
    purchased: "Pro is on. The ads are gone.",
    restored: "Purchase restored. The ads are gone.",
    nothingToRestore: "This store account has not bought Pro.",
    unreachable:
      "Could not reach the store. Check your connection and try again.",
  },
};
