export const account = {
  title: "Account",
  email: "Email",
  password: "Password",
  showPassword: "Show password",
  hidePassword: "Hide password",
  passwordHint: "At least {min} characters.",
  signIn: {
    heading: "Back up your collection",
    description:
      "Sign in to keep your items and photos on all your devices. Rafta also works without an account.",
    submit: "Sign in",
    forgotPassword: "Forgot password?",
    noAccount: "New to Rafta?",
    revoked:
      "You have been signed out. Your collection is still on this phone; sign in to sync it again.",
  },
  signedInAs: "Signed in as",
  signOut: {
    submit: "Sign out",
    hint: "Your collection stays on this phone when you sign out.",
    failed: "Could not sign out. Try again.",
  },
  signup: {
    title: "Create account",
    heading: "Start with your email",
    description: "We will send you a code to confirm that it is yours.",
    passwordLabel: "Password",
    submit: "Create account",
    success: "Your account is ready",
  },
  reset: {
    title: "Reset password",
    heading: "Forgot your password?",
    description: "We will email you a code so that you can choose a new one.",
    passwordLabel: "New password",
    submit: "Change password",
    success: "Password changed. Your other devices are signed out.",
  },
  code: {
    label: "Code",
    hint: "{digits} digits, valid for {minutes} minutes.",
    send: "Send code",
    heading: "Check your email",
    description:
      "Enter the code and choose a password. If no email arrives, look in your spam folder.",
    changeEmail: "Use another address",
    resend: "Send a new code",
    resent: "New code sent. The earlier one no longer works.",
  },
  deletion: {
    title: "Delete account",
    warning:
      "This permanently deletes your account and every item, photo and reminder backed up in it.",
    eraseDevice: "Also erase this device",
    eraseDetail:
      "Unless you tick this, your collection and its photos stay on this device.",
    confirmTitle: "Delete your account?",
    confirmKeep:
      "Your backup cannot be brought back. Your collection stays on this device.",
    confirmErase:
      "Both your backup and the collection on this device will be deleted. Neither can be brought back.",
    confirm: "Delete permanently",
    successTitle: "Your account is deleted",
    kept: "Your collection is still on this device.",
    erased: "This device has been erased too.",
    eraseFailed:
      "This device could not be fully erased. Uninstall Rafta to remove what is left.",
    signedOutTitle: "You are not signed in",
    signedOutMessage: "Sign in to the account that you want to delete.",
  },
  fieldErrors: {
    emailInvalid: "Enter an email address, such as name@example.com.",
    passwordMissing: "Enter your password.",
    passwordShort: "Use at least {min} characters.",
    passwordLong: "Use at most {max} characters.",
    codeInvalid: "Enter the {digits} digits from the email.",
  },
  errors: {
    wrongCredentials: "The email or the password is wrong.",
    wrongPassword: "The password is wrong.",
    wrongCode: "This code is wrong or has expired. Check it or send a new one.",
    tooManyRequests:
      "Too many attempts. Try again in {minutes, plural, one {# minute} other {# minutes}}.",
    tooManyRequestsHours: "Too many attempts. Try again in {hours} hours.",
    mailFailed: "The email could not be sent. Check the address and try again.",
    unreachable: "Could not reach Rafta. Check your connection and try again.",
    failed: "Something went wrong. Try again in a moment.",
  },
};
