import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { ToastProvider } from '@/contexts/ToastContext';
import { useConfirmAlerts } from '@/hooks/alerts/useConfirmAlerts';
import { outboxStore } from '@/stores/outboxStore';

import { buildNotification } from '../../support/records';

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await outboxStore.open('user-1');
});

it.each([
  [200, ['first']],
  [500, ['first', 'second']],
])(
  'after two taps %i ms apart, has queued %j',
  async (delayMs, expectedIds) => {
    const { result } = renderHook(useConfirmAlerts, { wrapper: ToastProvider });

    await result.current([buildNotification('first')]);
    jest.advanceTimersByTime(delayMs);
    await result.current([buildNotification('second')]);

    expect(outboxStore.getState().values.map(item => item.id)).toEqual(
      expectedIds
    );
  }
);
