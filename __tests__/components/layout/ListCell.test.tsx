import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ListCell } from '@/components/layout/ListCell';

function createList(data: string[]) {
  return (
    <FlashList
      data={data}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

// FlashList finishes loading on an animation frame, which must not fire outside `act`.
jest.useFakeTimers();

it('ignores a layout event of a row that has been removed', async () => {
  render(createList(['T-01', 'T-02', 'T-03']));
  await screen.findByText('T-03');
  const lastCell = screen.UNSAFE_getAllByProps({ index: 2 }).at(-1);
  const onLayout = lastCell?.props.onLayout;

  screen.rerender(createList(['T-01']));

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })
  ).not.toThrow();
});
