export { AddScreen as default } from "@/components/quick-add";
