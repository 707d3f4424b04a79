import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './listen';

export interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

/** Starts an SMTP stand-in that passes each mail to `onMail` and delivers nothing. */
export async function startMailServer(onMail: (mail: Mail) => void) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, respond) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        envelope.rcptTo.forEach(({ address }) =>
          onMail({ recipient: address, subject, text }),
        );
        respond();
      }, respond);
    },
  });
  // The server resets its pooled connections when it exits.
  smtp.on('error', () => undefined);
  const { url, stop } = await listenOnLoopback(smtp.server);
  return { url: url.replace('http:', 'smtp:'), stop };
}
