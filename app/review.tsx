export { ReviewScreen as default } from "@/components/quick-add";
