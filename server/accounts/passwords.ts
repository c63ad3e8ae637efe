import { hash, verify } from "@node-rs/argon2";
import type { Settings } from "../settings";

/** The library's defaults apply: argon2id, 19 MiB, two passes. */
const options = ({ PASSWORD_PEPPER }: Settings) => ({
  secret: PASSWORD_PEPPER ? Buffer.from(PASSWORD_PEPPER) : undefined,
});

/** Keyboards differ on whether "ş" is one character or two. */
const canonical = (password: string) => password.normalize("NFKC");

export function hashPassword(settings: Settings, password: string) {
  return hash(canonical(password), options(settings));
}

/** Takes as long without a hash as with one, so timing does not reveal an account. */
export async function verifyPassword(
  settings: Settings,
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, canonical(password), options(settings));
  }
  await hashPassword(settings, password);
  return false;
}
