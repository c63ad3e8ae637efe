export const settings = {
  title: "Settings",
  accountHint: "Sign in to back up and sync",
  import: "Import",
  export: "Export",
  discover: "Discover",
  news: "News",
  recommendations: "Recommendations",
  language: "Language",
  systemLanguage: "Same as the phone",
  defaultCurrency: "Default currency",
  deleteAccount: "Delete account",
  about: {
    title: "About",
    tagline: "Everything on your shelf, in your pocket.",
    version: "Version {version}",
    privacy: "Privacy",
    privacyTopics: {
      device:
        "Your collection and photos are stored on this phone, and work without an account or a connection.",
      server:
        "A lookup sends the code and the item’s type to Rafta’s server. Recommendations send your three most used tags.",
      account:
        "When you sign in, your email address, items, reminders and photos are stored on Rafta’s server. Deleting the account removes them.",
      tracking:
        "Rafta does not track you, and takes the location out of every photo. On Android, Google’s barcode reader works on the phone and may send Google usage figures.",
    },
    credits: "Catalogue data",
  },
};
