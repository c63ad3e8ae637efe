export { ScanScreen as default } from "@/components/quick-add";
