// Written by `npm run generate:markers`.
import type { MarkerImage } from '@/types/map';

export const markerImages: Record<string, MarkerImage> = {
  pin_ok: { size: 48, source: require('./pin_ok.png') },
  pin_ok_selected: { size: 64, source: require('./pin_ok_selected.png') },
  pin_activated: { size: 48, source: require('./pin_activated.png') },
  pin_activated_selected: {
    size: 64,
    source: require('./pin_activated_selected.png'),
  },
  pin_no_signal: { size: 48, source: require('./pin_no_signal.png') },
  pin_no_signal_selected: {
    size: 64,
    source: require('./pin_no_signal_selected.png'),
  },
  pin_unplaced: { size: 48, source: require('./pin_unplaced.png') },
  pin_unplaced_selected: {
    size: 64,
    source: require('./pin_unplaced_selected.png'),
  },
  cluster_activated_1000: {
    size: 56,
    source: require('./cluster_activated_1000.png'),
  },
  cluster_activated_500: {
    size: 56,
    source: require('./cluster_activated_500.png'),
  },
  cluster_activated_200: {
    size: 56,
    source: require('./cluster_activated_200.png'),
  },
  cluster_activated_100: {
    size: 56,
    source: require('./cluster_activated_100.png'),
  },
  cluster_activated_50: {
    size: 56,
    source: require('./cluster_activated_50.png'),
  },
  cluster_activated_30: {
    size: 56,
    source: require('./cluster_activated_30.png'),
  },
  cluster_activated_20: {
    size: 56,
    source: require('./cluster_activated_20.png'),
  },
  cluster_activated_19: {
    size: 56,
    source: require('./cluster_activated_19.png'),
  },
  cluster_activated_18: {
    size: 56,
    source: require('./cluster_activated_18.png'),
  },
  cluster_activated_17: {
    size: 56,
    source: require('./cluster_activated_17.png'),
  },
  cluster_activated_16: {
    size: 56,
    source: require('./cluster_activated_16.png'),
  },
  cluster_activated_15: {
    size: 56,
    source: require('./cluster_activated_15.png'),
  },
  cluster_activated_14: {
    size: 56,
    source: require('./cluster_activated_14.png'),
  },
  cluster_activated_13: {
    size: 56,
    source: require('./cluster_activated_13.png'),
  },
  cluster_activated_12: {
    size: 56,
    source: require('./cluster_activated_12.png'),
  },
  cluster_activated_11: {
    size: 56,
    source: require('./cluster_activated_11.png'),
  },
  cluster_activated_10: {
    size: 56,
    source: require('./cluster_activated_10.png'),
  },
  cluster_activated_9: {
    size: 56,
    source: require('./cluster_activated_9.png'),
  },
  cluster_activated_8: {
    size: 56,
    source: require('./cluster_activated_8.png'),
  },
  cluster_activated_7: {
    size: 56,
    source: require('./cluster_activated_7.png'),
  },
  cluster_activated_6: {
    size: 56,
    source: require('./cluster_activated_6.png'),
  },
  cluster_activated_5: {
    size: 56,
    source: require('./cluster_activated_5.png'),
  },
  cluster_activated_4: {
    size: 56,
    source: require('./cluster_activated_4.png'),
  },
  cluster_activated_3: {
    size: 56,
    source: require('./cluster_activated_3.png'),
  },
  cluster_activated_2: {
    size: 56,
    source: require('./cluster_activated_2.png'),
  },
  cluster_no_signal_1000: {
    size: 56,
    source: require('./cluster_no_signal_1000.png'),
  },
  cluster_no_signal_500: {
    size: 56,
    source: require('./cluster_no_signal_500.png'),
  },
  cluster_no_signal_200: {
    size: 56,
    source: require('./cluster_no_signal_200.png'),
  },
  cluster_no_signal_100: {
    size: 56,
    source: require('./cluster_no_signal_100.png'),
  },
  cluster_no_signal_50: {
    size: 56,
    source: require('./cluster_no_signal_50.png'),
  },
  cluster_no_signal_30: {
    size: 56,
    source: require('./cluster_no_signal_30.png'),
  },
  cluster_no_signal_20: {
    size: 56,
    source: require('./cluster_no_signal_20.png'),
  },
  cluster_no_signal_19: {
    size: 56,
    source: require('./cluster_no_signal_19.png'),
  },
  cluster_no_signal_18: {
    size: 56,
    source: require('./cluster_no_signal_18.png'),
  },
  cluster_no_signal_17: {
    size: 56,
    source: require('./cluster_no_signal_17.png'),
  },
  cluster_no_signal_16: {
    size: 56,
    source: require('./cluster_no_signal_16.png'),
  },
  cluster_no_signal_15: {
    size: 56,
    source: require('./cluster_no_signal_15.png'),
  },
  cluster_no_signal_14: {
    size: 56,
    source: require('./cluster_no_signal_14.png'),
  },
  cluster_no_signal_13: {
    size: 56,
    source: require('./cluster_no_signal_13.png'),
  },
  cluster_no_signal_12: {
    size: 56,
    source: require('./cluster_no_signal_12.png'),
  },
  cluster_no_signal_11: {
    size: 56,
    source: require('./cluster_no_signal_11.png'),
  },
  cluster_no_signal_10: {
    size: 56,
    source: require('./cluster_no_signal_10.png'),
  },
  cluster_no_signal_9: {
    size: 56,
    source: require('./cluster_no_signal_9.png'),
  },
  cluster_no_signal_8: {
    size: 56,
    source: require('./cluster_no_signal_8.png'),
  },
  cluster_no_signal_7: {
    size: 56,
    source: require('./cluster_no_signal_7.png'),
  },
  cluster_no_signal_6: {
    size: 56,
    source: require('./cluster_no_signal_6.png'),
  },
  cluster_no_signal_5: {
    size: 56,
    source: require('./cluster_no_signal_5.png'),
  },
  cluster_no_signal_4: {
    size: 56,
    source: require('./cluster_no_signal_4.png'),
  },
  cluster_no_signal_3: {
    size: 56,
    source: require('./cluster_no_signal_3.png'),
  },
  cluster_no_signal_2: {
    size: 56,
    source: require('./cluster_no_signal_2.png'),
  },
  cluster_ok_1000: { size: 56, source: require('./cluster_ok_1000.png') },
  cluster_ok_500: { size: 56, source: require('./cluster_ok_500.png') },
  cluster_ok_200: { size: 56, source: require('./cluster_ok_200.png') },
  cluster_ok_100: { size: 56, source: require('./cluster_ok_100.png') },
  cluster_ok_50: { size: 56, source: require('./cluster_ok_50.png') },
  cluster_ok_30: { size: 56, source: require('./cluster_ok_30.png') },
  cluster_ok_20: { size: 56, source: require('./cluster_ok_20.png') },
  cluster_ok_19: { size: 56, source: require('./cluster_ok_19.png') },
  cluster_ok_18: { size: 56, source: require('./cluster_ok_18.png') },
  cluster_ok_17: { size: 56, source: require('./cluster_ok_17.png') },
  cluster_ok_16: { size: 56, source: require('./cluster_ok_16.png') },
  cluster_ok_15: { size: 56, source: require('./cluster_ok_15.png') },
  cluster_ok_14: { size: 56, source: require('./cluster_ok_14.png') },
  cluster_ok_13: { size: 56, source: require('./cluster_ok_13.png') },
  cluster_ok_12: { size: 56, source: require('./cluster_ok_12.png') },
  cluster_ok_11: { size: 56, source: require('./cluster_ok_11.png') },
  cluster_ok_10: { size: 56, source: require('./cluster_ok_10.png') },
  cluster_ok_9: { size: 56, source: require('./cluster_ok_9.png') },
  cluster_ok_8: { size: 56, source: require('./cluster_ok_8.png') },
  cluster_ok_7: { size: 56, source: require('./cluster_ok_7.png') },
  cluster_ok_6: { size: 56, source: require('./cluster_ok_6.png') },
  cluster_ok_5: { size: 56, source: require('./cluster_ok_5.png') },
  cluster_ok_4: { size: 56, source: require('./cluster_ok_4.png') },
  cluster_ok_3: { size: 56, source: require('./cluster_ok_3.png') },
  cluster_ok_2: { size: 56, source: require('./cluster_ok_2.png') },
};
