import { createSmtpMailer } from '../../functions/src/gateways/mail';
import { smtpServer } from '../support/outside/smtpServer';

const mail = {
  to: 'jo@example.com',
  subject: 'Your Chorelark code',
  text: 'Your Chorelark code is 123456',
};

async function mailerOnLoopback(refusal?: Error) {
  const { url, received } = await smtpServer(refusal);
  return { received, mailer: createSmtpMailer(url, 'Chorelark <hello@chorelark.example>') };
}

test('a mail goes by SMTP to its one recipient, as plain text', async () => {
  const { mailer, received } = await mailerOnLoopback();
  await mailer.send(mail);
  expect(received).toEqual([
    {
      to: ['jo@example.com'],
      message: expect.stringMatching(/Content-Type: text\/plain[^]*Your Chorelark code is 123456/),
    },
  ]);
});

test('a mail that the server refuses is an error', async () => {
  const { mailer } = await mailerOnLoopback(new Error('Mailbox full'));
  await expect(mailer.send(mail)).rejects.toThrow('Mailbox full');
});
