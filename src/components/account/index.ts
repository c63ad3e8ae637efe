export { AccountScreen } from "./AccountScreen";
export { PasswordResetScreen, SignUpScreen } from "./EmailCodeScreen";
