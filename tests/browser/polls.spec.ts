import { expect, friends, test } from './fixtures';

test('a poll is written under Attach, voted on from both sides, and says who chose what', async ({
  world,
  openPhone,
}) => {
  const { ada, bo } = await friends(world);
  const [a, b] = [await openPhone(ada), await openPhone(bo, { colorScheme: 'dark' })];
  await a.button('Bo Berg').click();
  await a.button('Attach').click();
  await a.button('Poll').click();
  await a.field('Question').fill('Which days can you come?');
  await a.field('Choice 1').fill('Friday');
  await expect(a.button('Send poll')).toBeDisabled();
  await a.field('Choice 2').fill('Saturday');
  await a.button('Add a choice').click();
  await a.field('Choice 3').fill('Sunday, but only if we are back before it gets dark');
  await a.page.getByRole('switch', { name: 'Allow several choices' }).click();
  await a.button('Send poll').dblclick();

  await expect(b.button('Ada Lind')).toContainText('📊 Which days can you come?');
  await b.button('Ada Lind').click();
  const choice = (phone: typeof a, name: string) => phone.timeline.getByRole('checkbox', { name });
  await choice(b, 'Friday').click();
  await choice(b, 'Saturday').click();
  await choice(a, 'Saturday, 1 vote').click();
  await expect(choice(b, 'Saturday, 2 votes')).toBeChecked();
  await expect(choice(a, 'Friday, 1 vote')).not.toBeChecked();

  await a.button('2 people have voted').click();
  await expect(a.timeline.getByText('Friday: Bo Berg')).toBeVisible();
  await b.page.context().setOffline(true);
  await choice(b, 'Friday').click();
  await expect(b.text('Sending your vote')).toBeVisible();
  await b.page.context().setOffline(false);
  await expect(choice(a, 'Friday, 0 votes')).toBeVisible();
});
