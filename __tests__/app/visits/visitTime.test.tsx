import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { Button } from 'react-native';

import type { DatePickerProps } from '@/adapters/datePicker';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { openCustomer, signUpWithCustomer } from '../../support/trapSteps';
import { fillField, pressButton } from '../../support/userActions';
import { saveVisit } from '../../support/visitSteps';

const backend = setUpBackend();

async function writeNoteAt(at: Date) {
  function DatePicker({ onConfirm }: DatePickerProps) {
    return (
      <Button
        title="Pick time"
        accessibilityLabel="Pick time"
        onPress={() => onConfirm(at)}
      />
    );
  }
  const { account } = await signUpWithCustomer(backend);
  await renderApp(backend, { account, adapters: { DatePicker } });
  await openCustomer();
  await pressButton('New visit');
  await fillField('Note', 'Nobody on site');
  await pressButton(/^Visit time/);
  await pressButton('Pick time');
  return account;
}

it('saves a visit with an earlier time', async () => {
  const at = addHours(new Date(), -30);

  const visit = await saveVisit(await writeNoteAt(at));

  expect(new Date(visit.at)).toEqual(at);
});

it('refuses a future time at its field, and keeps the note', async () => {
  await writeNoteAt(addHours(new Date(), 1));

  await pressButton('Save visit');

  await screen.findByText('Not saved. Check the time.');
  expect(
    screen.getByText('The visit time cannot be in the future.')
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nobody on site')).toBeOnTheScreen();
});
