export { CheckScreen as default } from "@/components/quick-add";
