import { IntlMessageFormat } from "intl-messageformat";
import { expect, test } from "vitest";
import { en } from "../en";
import { tr } from "../tr";

function flattenMessages(messages, prefix = ""): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Throws if `message` is not valid ICU syntax. */
function listArgumentNames(message) {
  const LITERAL_NODE_TYPE = 0;
  const collectNames = (nodes) =>
    nodes.flatMap((node) => [
      ...(node.type !== LITERAL_NODE_TYPE && node.value ? [node.value] : []),
      ...Object.values<{ value: unknown }>(node.options ?? {}).flatMap(
        (option) => collectNames(option.value),
      ),
    ]);
  return [
    ...new Set(collectNames(new IntlMessageFormat(message).getAst())),
  ].sort();
}

function mapMessages(messages, transform) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, message]) => [
      key,
      transform(message),
    ]),
  );
}

test("Turkish and English define the same keys", () => {
  const listKeys = (messages) =>
    flattenMessages(messages)
      .map(([key]) => key)
      .sort();
  expect(listKeys(tr)).toEqual(listKeys(en));
});

test("each message takes the same arguments in both languages", () => {
  expect(mapMessages(tr, listArgumentNames)).toEqual(
    mapMessages(en, listArgumentNames),
  );
});

test("no message is empty", () => {
  const emptyMessages = flattenMessages({ en, tr }).filter(
    ([, message]) => message.trim() === "",
  );
  expect(emptyMessages).toEqual([]);
});
