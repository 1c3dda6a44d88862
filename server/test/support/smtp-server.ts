import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that requires a login. `messages` holds each recipient list and raw message. */
export async function startSmtpServer(port = 0) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'p@ss' ? callback(null, { user: username }) : callback(new Error('Invalid password')),
    async onData(stream, { envelope }, callback) {
      messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      callback();
    },
  });
  const socketServer = server.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    url: `smtp://trecho:p%40ss@127.0.0.1:${socketServer.address().port}`,
    messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
