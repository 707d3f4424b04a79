import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';
import { navigationRef } from '../../../shared/navigation';

async function openOwnListing() {
  const account = server.accounts.add(
    {},
    { companyId: server.marketplace.addListing().companyId },
  );
  const app = await renderApp({ account, route: ['Marketplace'] });
  await pressButton(/Business cards/);
  return app;
}

test('a category filter leaves only its listings', async () => {
  server.marketplace.addListing();
  server.marketplace.addListing({ title: 'Logo design', category: 'design' });
  await renderApp({ route: ['Marketplace'] });

  await pressButton('Design & media');

  await screen.findByText('1 listing');
  expect(screen.queryByText('Business cards')).toBeNull();
});

test('a member without a company cannot start a listing', async () => {
  await renderApp({ route: ['Marketplace'] });

  await screen.findByText('No listings yet');

  expect(screen.queryByRole('button', { name: 'New listing' })).toBeNull();
});

test('a published listing appears in the marketplace', async () => {
  const account = server.accounts.add(
    {},
    { companyId: server.directory.addCompany().id },
  );
  await renderApp({ account, route: ['Marketplace'] });

  await pressButton('New listing');
  await fillField('Title', 'Robot repair');
  await pressButton(/^Category/);
  await pressButton('Manufacturing');
  // The field takes the choice only once the sheet has closed.
  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Category/ })).toHaveTextContent(
      /Manufacturing/,
    ),
  );
  await fillField('Description', 'On site within a day.');
  await pressButton('Publish');

  expect(await screen.findByText('Robot repair')).toBeOnTheScreen();
});

test('an edited price shows on the listing', async () => {
  await openOwnListing();

  await pressButton('Edit listing');
  await fillField('Price', '₩15,000');
  await pressButton('Save');

  expect(await screen.findByText('₩15,000')).toBeOnTheScreen();
});

test('saving offline says so and keeps the input', async () => {
  const app = await openOwnListing();
  await pressButton('Edit listing');
  await fillField('Price', '₩15,000');
  app.setOnline(false);

  await pressButton('Save');

  await waitFor(() =>
    expect(screen.getAllByText(/You're offline/)).toHaveLength(2),
  );
  expect(screen.getByDisplayValue('₩15,000')).toBeOnTheScreen();
});

test('a deleted listing leaves the marketplace', async () => {
  await openOwnListing();

  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete this listing?');
  await pressButton('Delete');

  expect(await screen.findByText('No listings yet')).toBeOnTheScreen();
});

test("another company's listing has no edit control", async () => {
  const { id: listingId } = server.marketplace.addListing();
  const account = server.accounts.add(
    {},
    { companyId: server.directory.addCompany().id },
  );
  await renderApp({ account, route: ['ListingDetail', { listingId }] });

  await pressButton('More actions');

  await screen.findByRole('button', { name: 'Report' });
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test("messaging a company opens its only member's conversation", async () => {
  const { id: listingId, companyId } = server.marketplace.addListing();
  const { user } = server.accounts.add({ name: 'Subin Lim' }, { companyId });
  await renderApp({ route: ['ListingDetail', { listingId }] });

  await pressButton('Message this company');

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ userId: user.id });
});

test('messaging a company with several members asks which one', async () => {
  const { id: listingId, companyId } = server.marketplace.addListing();
  server.accounts.add({ name: 'Subin Lim' }, { companyId });
  const { user } = server.accounts.add({ name: 'Junho Bae' }, { companyId });
  await renderApp({ route: ['ListingDetail', { listingId }] });

  await pressButton('Message this company');
  await pressButton('Junho Bae');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.params).toEqual({
      userId: user.id,
    }),
  );
});
