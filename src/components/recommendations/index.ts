export { RecommendationsScreen } from "./RecommendationsScreen";
