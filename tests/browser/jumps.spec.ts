import { expect, friends, test } from './fixtures';

/** Of uneven heights, so that a list cannot guess where a message is. */
const textOf = (index: number) => `message ${index}.${' more'.repeat((index * 7) % 5 === 0 ? 40 : 0)}`;

async function fill(device, chatId, count) {
  for (let index = 0; index < count; index++) await device.queue(chatId, textOf(index));
  await device.drained();
}

test('a quote or a hit lands on its message from any distance, and Back keeps the place and the search', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await fill(bo, chatId, 120);
  const distances = [5, 20, 33, 45, 90];
  for (const back of distances) {
    const replyTo = { type: 'message', key: (await bo.message(chatId, textOf(119 - back))).key } as const;
    await bo.session.chat.outbound.send(chatId, { kind: 'text', text: `back ${back}`, replyTo });
  }
  await ada.message(chatId, 'back 90');
  await ada.session.chat.receipts.markRead(chatId);
  const a = await openPhone(ada);
  const message = (index) => a.timeline.getByText(textOf(index), { exact: true }).first();
  async function expectLandedOn(index) {
    // The button appears once the list has come to rest.
    await expect(a.button('Go to the newest message')).toBeVisible();
    const rows = a.timeline.getByText(textOf(index), { exact: true });
    const tops = await rows.evaluateAll((found) => found.map((row) => row.getBoundingClientRect().top));
    expect(
      tops.some((top) => top > 52 && top < 500),
      `message ${index} is at ${tops}`,
    ).toBe(true);
  }

  await a.button('Bo Berg').click();
  for (const back of distances) {
    await a.timeline.getByRole('button', { name: `message ${119 - back}.` }).click();
    await expectLandedOn(119 - back);
    await a.button('Go to the newest message').click();
    await expect(a.text('back 90')).toBeInViewport();
  }

  await a.button('Chat settings').click();
  await a.button('Search in this chat').click();
  for (const index of [92, 78]) {
    await a.field('Search in this chat').fill(`message ${index}`);
    await a.page.getByRole('button', { name: `message ${index}.` }).click();
    await expectLandedOn(index);
    const { y } = await message(index).boundingBox();
    await a.button('Chat settings').click();
    await expect(a.timeline).toBeHidden();
    await a.button('Back').click();
    await expect.poll(async () => (await message(index).boundingBox())?.y).toBeCloseTo(y, 0);
    await a.button('Back').click();
    await expect(a.field('Search in this chat')).toHaveValue(`message ${index}`);
  }
});

test('of 203 unread messages, only those that have been on screen are read', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await fill(bo, chatId, 203);
  await ada.message(chatId, textOf(202));
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  await expect(a.text('Unread messages')).toBeInViewport();
  const button = a.page.getByRole('button', { name: /new messages$/ });
  await expect(button).toHaveText(/^(18|19)\d /);
  await a.timeline.hover();
  await a.page.mouse.wheel(0, 2000);
  await expect(button).toHaveText(/^1[3-7]\d /);
  const left = parseInt(await button.innerText());
  await a.button('Back').click();
  await expect(a.button('Bo Berg')).toHaveAccessibleName(/, 1[3-7]\d unread/);

  await a.button('Bo Berg').click();
  await expect(a.text(textOf(203 - left))).toBeInViewport();
  await button.click();
  await expect(a.text(textOf(202))).toBeInViewport();
  await expect(a.page).toHaveTitle('Encrypted Messaging Email');
});
