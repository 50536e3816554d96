import { screen } from '@testing-library/react-native';

import { setUpBackend } from '../support/backend';
import { renderApp } from '../support/renderApp';
import { fillField, openTab, pressButton } from '../support/userActions';

const backend = setUpBackend();

it('shows a fresh sign-up an empty customer list that offers to add one', async () => {
  await renderApp(backend);
  await pressButton(/Create an account/);
  await fillField('Your name', 'Alex Morgan');
  await fillField('Company name', 'Morgan Pest Control');
  await fillField('E-mail', 'alex@example.com');
  await fillField('Password', 'correct horse battery');
  await pressButton('Create account');

  await openTab('Customers');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  await pressButton('Add customer');
  expect(await screen.findByText('New customer')).toBeOnTheScreen();
});
