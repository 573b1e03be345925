// Sends each .eml file under MAIL_CORPUS through SMTP, and reads it as the app would. Where a .json file beside it
// holds the output of Stalwart's mail-parser, the sender, subject and text must agree with that too.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toOneLine } from '@eme/protocol/core/text';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { sendRaw, withoutTrace } from '../support/mail';
import { readShown } from '../support/shown-mail';
import { until } from '../support/until';
import { World } from '../support/world';
import { bytesOf } from './helpers';

const FOLDER = process.env.MAIL_CORPUS ?? '../shared/data/mail';
const isWanted = process.env.MAIL_CORPUS !== undefined || existsSync(FOLDER);
const files = isWanted
  ? readdirSync(FOLDER, { recursive: true, encoding: 'utf8' }).filter((name) => /\.eml$/i.test(name))
  : [];

const wordsOf = (text: string) => text.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
/** SMTP ends every line with CRLF. */
const linesOf = (text: string) => text.replace(/\r\n?/g, '\n').trimEnd();

function expectedOf(path: string) {
  const reference = JSON.parse(readFileSync(path, 'utf8'));
  const header = (name: string) => reference.parts[0].headers.find((each) => each.name === name)?.value;
  const senders = header('from')?.Address;
  const bodies = reference.html_body.map((index: number) => reference.parts[index].body);
  return {
    subject: toOneLine(header('subject')?.Text ?? ''),
    from: (senders?.List ?? senders?.Group[0].addresses)?.[0]?.address,
    words: wordsOf(
      bodies
        .map(({ Text, Html }) => Text ?? Html?.replace(/<title>.*?<\/title>|<[^>]*>|&#?\w+;/gis, ' ') ?? '')
        .join(' '),
    ),
  };
}

describe('real mail', () => {
  let world: World;
  let ada: Device;
  beforeAll(async () => {
    world = await World.create();
    ada = await world.signUp('Ada Lind');
  });
  afterAll(() => world.close());

  test('the folder holds mail', ({ skip }) => {
    skip(!isWanted, `It needs .eml files in ${FOLDER}, or in MAIL_CORPUS.`);
    expect(files).not.toEqual([]);
  });

  test.each(files)('%s is kept whole and can be read', async (file) => {
    const { mailbox, bodies } = ada.session.mail;
    const raw = readFileSync(join(FOLDER, file));
    const before = mailbox.mails.all().length;
    await sendRaw(world, 'ada@eme.test', raw);
    await until(() => mailbox.mails.all().length > before);
    const [mail] = mailbox.list('other');
    const body = unwrap(await bodies.open(mail.id));
    expect(linesOf(withoutTrace(await bytesOf(ada, mail.id, 'original')))).toBe(linesOf(raw.toString('latin1')));

    let readable = readShown(body.shown).text;
    for (const { id, bytes, mime } of body.attachments) {
      const content = await bytesOf(ada, mail.id, id);
      expect(content).toHaveLength(bytes);
      if (mime.startsWith('text/')) readable += ` ${content}`;
    }

    const reference = join(FOLDER, file.replace(/\.eml$/i, '.json'));
    if (!existsSync(reference)) return;
    const { subject, from, words } = expectedOf(reference);
    expect(mail.subject).toBe(subject);
    if (from?.includes('@')) expect(mail.from).toBe(from);
    expect(words.filter((word) => !readable.includes(word))).toEqual([]);
  });
});
