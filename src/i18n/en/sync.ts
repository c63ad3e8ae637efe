export const sync = {
  title: "Backup and sync",
  syncNow: "Sync now",
  status: {
    syncing: "Syncing…",
    incomplete: "Not up to date",
    complete: "Everything is backed up",
  },
  changesWaiting: "{count, plural, one {# change} other {# changes}} waiting",
  photosWaiting: "{count, plural, one {# photo} other {# photos}} waiting",
  changesReceived: "{count, plural, one {# change} other {# changes}} received",
  lastSync: "Last sync: {date}, {time}",
  lastSyncToday: "Last sync: today, {time}",
  neverSynced: "Not synced yet",
  rejected:
    "The server did not accept {count, plural, one {# change, which is} other {# changes, which are}} only on this phone. Update Rafta, or edit and save again.",
  uploadFailed:
    "{count, plural, one {# photo is} other {# photos are}} not backed up. {reason}",
  retryUpload: "Retry upload",
  errors: {
    unreachable: "The server can’t be reached. Check your connection.",
    storageFailed:
      "Your phone’s storage may be full. Free some space and try again.",
    appOutdated: "Update Rafta to keep syncing.",
    quotaFull:
      "Your account has no room for more photos. Remove some you don’t need.",
    diskFull: "The server has no room for photos right now.",
    failed: "The server had a problem. Try again in a moment.",
  },
  switch: {
    title:
      "Copy {count, plural, one {# item} other {# items}} to this account?",
    message:
      "The collection on this phone belongs to {sourceEmail}, and you are signing in as {targetEmail}. Either way, nothing is deleted.",
    keep: "Keep separate",
    copy: "Copy to this account",
    cancel: "Cancel sign-in",
  },
  otherArchive: {
    title: "Also on this phone",
    message:
      "{count, plural, one {# item from {email} is} other {# items from {email} are}} kept separate from this account.",
    copied: "{count, plural, one {# item} other {# items}} copied",
  },
  signOut: {
    title: "Not everything is backed up",
    message:
      "Your latest changes stay on this phone, and are sent when you sign in again.",
    confirm: "Sign out anyway",
  },
  deletion: {
    downloading: "Saving your photos to this phone…",
    blocked:
      "Your account was not deleted, because your collection could not be saved to this phone first. {reason}",
  },
};
