export async function serveSampleFeeds(): Promise<{
  settings: { NEWS_SOURCES_FILE?: string; RECOMMENDATIONS_FILE?: string };
  close(): Promise<void>;
}> {
  return { settings: {}, close: async () => {} };
}
