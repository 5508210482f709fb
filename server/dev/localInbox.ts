import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  code: string;
}

export interface LocalInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  stop: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps each message in memory. */
export async function startLocalInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<LocalInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const message = {
          to: session.envelope.rcptTo[0]?.address ?? '',
          subject,
          code: /\d{6}/.exec(text)?.[0] ?? '',
        };
        messages.unshift(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () =>
      new Promise(resolve => {
        smtpServer.close(resolve);
      }),
  };
}
