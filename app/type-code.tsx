export { TypeCodeScreen as default } from "@/components/quick-add";
