export { RunScreen as default } from "@/components/item";
