import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { extractCode } from "../../test/support/server";

function decodeQuotedPrintable(encodedText) {
  return decodeURIComponent(
    encodedText.replaceAll("=\r\n", "").replaceAll("=", "%"),
  );
}

function parseMessage(rawMessage) {
  const bodyIndex = rawMessage.indexOf("\r\n\r\n");
  const body = decodeQuotedPrintable(rawMessage.slice(bodyIndex));
  return {
    headers: rawMessage.slice(0, bodyIndex),
    body,
    code: extractCode(body),
  };
}

/** Starts an SMTP server without TLS on a free loopback port. */
export async function startSmtpListener(options = {}) {
  const messages = [];
  const listener = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      messages.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        ...parseMessage(await readText(stream)),
      });
      callback();
    },
    ...options,
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    messages,
    close: () => new Promise((resolve) => listener.close(resolve)),
  };
}
