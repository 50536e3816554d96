import { fireEvent, screen } from '@testing-library/react-native';

/** The result of `renderApp`, for a test with several phones. */
export type AppQueries = Pick<typeof screen, 'findByRole' | 'findByLabelText'>;

export async function pressButton(
  name: string | RegExp,
  app: AppQueries = screen
) {
  fireEvent.press(await app.findByRole('button', { name }));
}

export async function openTab(name: string, app: AppQueries = screen) {
  fireEvent.press(
    await app.findByRole('tab', { name: new RegExp(`^${name}`) })
  );
}

export async function fillField(
  label: string,
  text: string,
  app: AppQueries = screen
) {
  fireEvent.changeText(await app.findByLabelText(label), text);
}

export async function toggleSwitch(name: string, app: AppQueries = screen) {
  fireEvent.press(await app.findByRole('switch', { name }));
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}
