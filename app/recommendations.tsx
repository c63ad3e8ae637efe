export { RecommendationsScreen as default } from "@/components/recommendations";
