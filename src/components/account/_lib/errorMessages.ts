import {
  CODE_DIGITS,
  PASSWORD_LENGTH,
  type AccountFieldProblem,
} from "@rafta/core/accounts";
import { i18n } from "@/i18n";
import { getErrorCode, getRetryAfterSeconds } from "@/lib/api/client";

export function getFieldErrorMessage(errorKey: AccountFieldProblem): string {
  return i18n.t(`account.fieldErrors.${errorKey}`, {
    ...PASSWORD_LENGTH,
    digits: CODE_DIGITS,
  });
}

function getRateLimitMessage(retryAfterSeconds: number): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const hours = Math.ceil(minutes / 60);
  return hours > 1
    ? i18n.t("account.errors.tooManyRequestsHours", { hours })
    : i18n.t("account.errors.tooManyRequests", { minutes });
}

/** Returns the message for a request error that belongs to no field. */
export function getRequestErrorMessage(error: unknown): string {
  const errorCode = getErrorCode(error);
  switch (errorCode) {
    case "tooManyRequests":
      return getRateLimitMessage(getRetryAfterSeconds(error) ?? 60);
    case "mailFailed":
    case "unreachable":
      return i18n.t(`account.errors.${errorCode}`);
    default:
      return i18n.t("account.errors.failed");
  }
}
