import { act, renderHook } from '@testing-library/react-native';

import { useLeavingItems } from '@/hooks/alerts/useLeavingItems';

const [first, second, third] = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

function renderWithRemovedItem() {
  const hook = renderHook(
    (items: { id: string }[]) => useLeavingItems(items, 300),
    {
      initialProps: [first, second, third],
    }
  );
  hook.rerender([first, third]);
  return hook.result;
}

beforeEach(() => jest.useFakeTimers());

it('keeps a removed item at its index, marked as leaving', () => {
  const result = renderWithRemovedItem();

  expect(result.current.visibleItems).toEqual([first, second, third]);
  expect([...result.current.leavingIds]).toEqual(['b']);
});

it('drops a removed item after the duration', () => {
  const result = renderWithRemovedItem();

  act(() => jest.advanceTimersByTime(300));

  expect(result.current.visibleItems).toEqual([first, third]);
});
