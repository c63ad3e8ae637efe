export { PasswordResetScreen as default } from "@/components/account";
