export const news = {
  title: "News",
  refresh: "Refresh",
  offline: "Offline — showing saved news",
  empty: {
    title: "No news yet",
    message: "There are no headlines in your language right now.",
  },
  error: {
    title: "Could not load the news",
    message:
      "Check your connection. Once loaded, headlines stay on your phone.",
  },
};
