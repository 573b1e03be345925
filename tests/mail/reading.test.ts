import { expect, test } from 'vitest';
import { sendRaw } from '../support/mail';
import { createWorld } from '../support/setup';
import { answering, arrival, bytesOf, opened } from './helpers';

async function adasMail() {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  return {
    ada,
    receive: (...lines: string[]) => sendRaw(world, 'ada@eme.test', Buffer.from(lines.join('\r\n'), 'latin1')),
  };
}

test('a Korean charset, a letter split across encoded words, and a file name in pieces all read whole', async () => {
  const { ada, receive } = await adasMail();
  const hello = Buffer.from('bec8b3e7c7cfbcbcbfe4', 'hex');
  await receive(
    `From: =?ks_c_5601-1987?B?${Buffer.from('b1e8', 'hex').toString('base64')}?= <kim@sender.example>`,
    'Subject: =?UTF-8?Q?Bl=C3?=',
    ' =?UTF-8?Q?=A5b=C3=A6r?=',
    'Content-Type: multipart/mixed; boundary=b',
    '',
    '--b',
    'Content-Type: text/plain; charset=ks_c_5601-1987',
    '',
    hello.toString('latin1'),
    '--b',
    'Content-Type: application/pdf',
    "Content-Disposition: attachment; filename*0*=UTF-8''R%C3%A9sum%C3;",
    ' filename*1*=%A9%20for%20%C3%A5rsm%C3%B8tet; filename*2=" i Bergen.pdf"',
    '',
    'a document',
    '--b--',
  );
  const mail = await opened(ada, 'Blåbær');
  expect(mail).toMatchObject({ fromName: '김', snippet: '안녕하세요', text: '안녕하세요' });
  expect(mail.attachments).toMatchObject([{ filename: 'Résumé for årsmøtet i Bergen.pdf', mime: 'application/pdf' }]);
  expect(String(await bytesOf(ada, mail.id, '0'))).toBe('a document');
});

test('threads follow References and never the subject, whichever mail comes first', async () => {
  const { ada, receive } = await adasMail();
  await receive('From: cy@one.example', 'Subject: Lunch', 'Message-ID: <1@one.example>', '', 'Cy');
  await receive('From: di@two.example', 'Subject: Early', 'References: <1@two.example>', '', 'Di again');
  await receive('From: di@two.example', 'Subject: Lunch', 'Message-ID: <1@two.example>', '', 'Di');
  await receive('From: cy@one.example', 'Subject: Dinner', 'References: <0@x.example> <1@one.example>', '', 'Cy again');
  await arrival(ada, 'Dinner');
  const threadOf = Object.fromEntries(
    ada.session.mail.mailbox.mails.all().map((mail) => [mail.snippet, mail.threadId]),
  );
  expect(threadOf.Cy).not.toBe(threadOf.Di);
  expect([threadOf['Cy again'], threadOf['Di again']]).toEqual([threadOf.Cy, threadOf.Di]);
});

test('replies go to Reply-To, leave out the owner and repeats, and are not split by a comma in a name', async () => {
  const { ada, receive } = await adasMail();
  await receive(
    'From: cy@one.example',
    'Reply-To: list@one.example, Desk <desk@one.example>',
    'To: Ada+list@EME.test, di@two.example, LIST@one.example',
    'Cc: Team: ed@two.example, Di@two.example;, ada@eme.test',
    'Subject: Plans',
    '',
    'Hi',
  );
  expect(await answering(ada, 'Plans', 'reply')).toMatchObject({
    to: 'list@one.example, desk@one.example',
    cc: '',
    subject: 'Re: Plans',
  });
  expect(await answering(ada, 'Plans', 'replyAll')).toMatchObject({
    to: 'list@one.example, desk@one.example, di@two.example',
    cc: 'ed@two.example',
  });

  for (const [subject, name] of [
    ['Re: Quoted', '"Ås, Cy"'],
    ['Re: Encoded', '=?UTF-8?Q?=C3=85s=2C_Cy?='],
  ]) {
    await receive(`From: ${Buffer.from(name).toString('latin1')} <cy@one.example>`, `Subject: ${subject}`, '', 'Hi');
    expect((await arrival(ada, subject)).fromName).toBe('Ås, Cy');
    expect(await answering(ada, subject, 'replyAll')).toMatchObject({ to: 'cy@one.example', cc: '', subject });
  }
});
