import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** Starts an SMTP server on a free loopback port. A test replaces `beforeAccept` to fail or wait. */
export async function startSmtpInbox() {
  const messages: { recipients: string[]; source: string }[] = [];

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const source = await text(stream);
      try {
        await inbox.beforeAccept(source);
        messages.push({
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          source,
        });
        callback();
      } catch (error) {
        callback(error);
      }
    },
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  const inbox = {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    beforeAccept: async (_source: string) => {},
    getLatestCode(email: string) {
      const message = messages.findLast(({ recipients }) => recipients.includes(email));
      if (!message) throw new Error(`No message was sent to ${email}`);
      return extractCode(message.source);
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return inbox;
}

export function extractCode(messageSource: string) {
  return messageSource.match(/^\d{6}$/m)[0];
}
