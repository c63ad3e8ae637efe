export { AccountScreen } from "./AccountScreen";
export { DeleteAccountScreen } from "./DeleteAccountScreen";
export { PasswordResetScreen, SignUpScreen } from "./EmailCodeScreen";
