const { once } = require('node:events');
const { buffer } = require('node:stream/consumers');
const PostalMime = require('postal-mime');
const { SMTPServer } = require('smtp-server');

/** Accepts mail on loopback, delivers none, and calls `onMessage({to, subject, text, html})`. */
async function startSmtpServer(port, onMessage) {
  async function receiveMessage(stream, session) {
    const { subject, text, html } = await PostalMime.parse(await buffer(stream));
    await onMessage({ to: session.envelope.rcptTo[0].address, subject, text, html });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      receiveMessage(stream, session).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return smtpServer;
}

module.exports = { startSmtpServer };
