export const news = {
  title: "News",
  refresh: "Refresh",
  offline: "Offline — showing saved news",
  browserFailed:
    "Could not open the story. Check that your phone has a browser.",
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
