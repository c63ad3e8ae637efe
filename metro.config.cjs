const { getDefaultConfig } = require("expo/metro-config");

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
const isHttpsUrl = URL.parse(apiUrl)?.protocol === "https:";
if (process.env.NODE_ENV === "production" && !isHttpsUrl) {
  throw new Error(
    `A release build requires EXPO_PUBLIC_API_URL to be the https URL of the Rafta server. Received: "${apiUrl}".`,
  );
}

const config = getDefaultConfig(__dirname);
// The URL is inlined at transform time, so it must be part of the cache key.
config.cacheVersion = apiUrl;

module.exports = config;
