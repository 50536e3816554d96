import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';

const renderError = new Error('render failed');
const crashReporter = { reportError: jest.fn() };
let shouldThrow: boolean;

function Content() {
  if (shouldThrow) throw renderError;
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  shouldThrow = true;
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <Content />
    </ErrorBoundary>
  );
});

it('reports the error with its component stack', () => {
  expect(crashReporter.reportError).toHaveBeenCalledWith(
    renderError,
    expect.stringContaining('ErrorBoundary')
  );
});

it('mounts the content again from its button', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
