import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../loopbackServer';

export async function smtpServer(refusal?: Error) {
  const received: { to: string[]; message: string }[] = [];
  const { server } = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        message: await text(stream),
      });
      done(refusal);
    },
  });
  return { url: `smtp://127.0.0.1:${await listenOnLoopback(server)}`, received };
}
