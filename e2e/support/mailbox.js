import { expect } from '@playwright/test';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { STATE_DIRECTORY } from '../../dev/stack/settings';
import { startSmtpServer } from '../../dev/stack/smtpServer';

// The SMTP server runs in Playwright's main process, and workers read its messages from this file.
const MAILBOX_PATH = path.join(STATE_DIRECTORY, 'e2e-mail.jsonl');

export async function startMailbox() {
  writeFileSync(MAILBOX_PATH, '');
  const smtpServer = await startSmtpServer(0, (message) =>
    appendFileSync(MAILBOX_PATH, `${JSON.stringify(message)}\n`),
  );
  return { port: smtpServer.server.address().port, close: () => smtpServer.close() };
}

/** Resolves to the latest matching `{to, subject, text, html}`, with its first URL as `link`. */
export async function waitForMail(recipient, subjectPattern = /./) {
  const findMessage = () =>
    readMessages().findLast(({ to, subject }) => to === recipient && subjectPattern.test(subject));
  await expect.poll(findMessage, `mail to ${recipient} matching ${subjectPattern}`).toBeDefined();
  const message = findMessage();
  return { ...message, link: message.text.match(/https?:\/\/\S+/)?.[0] };
}

function readMessages() {
  const completeLines = readFileSync(MAILBOX_PATH, 'utf8').split('\n').slice(0, -1);
  return completeLines.map((line) => JSON.parse(line));
}
