import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../functions/src/gateways/mail';
import { listenOnLoopback } from '../support/loopbackServer';

const mail = {
  to: 'jo@example.com',
  subject: 'Your Chorelark code',
  text: 'Your Chorelark code is 123456',
};

async function smtpServer(refusal?: Error) {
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
  return {
    received,
    mailer: createSmtpMailer(
      `smtp://127.0.0.1:${await listenOnLoopback(server)}`,
      'Chorelark <hello@chorelark.example>',
    ),
  };
}

test('a mail goes by SMTP to its one recipient, as plain text', async () => {
  const { mailer, received } = await smtpServer();
  await mailer.send(mail);
  expect(received).toEqual([
    {
      to: ['jo@example.com'],
      message: expect.stringMatching(/Content-Type: text\/plain[^]*Your Chorelark code is 123456/),
    },
  ]);
});

test('a mail that the server refuses is an error', async () => {
  const { mailer } = await smtpServer(new Error('Mailbox full'));
  await expect(mailer.send(mail)).rejects.toThrow('Mailbox full');
});
