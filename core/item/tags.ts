import { caseless } from "../text";

/** The tags in typed text, where a comma or a semicolon ends each. */
export function splitTags(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

/** Drops tags that differ only in case from an earlier one. */
export function distinctTags(tags: readonly string[]): string[] {
  const keys = tags.map(caseless);
  return tags.filter((_, index) => keys.indexOf(keys[index]!) === index);
}
