import "@expo/metro-runtime";
import { phoneServices } from "@/services/phone";
import { startApp } from "@/startApp";

startApp({
  ...phoneServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
  ads: null,
  billing: null,
});
