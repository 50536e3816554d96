import { nativeAdapters } from '@/adapters/native';
import type { Adapters } from '@/adapters/types';

export const adapters: Adapters = nativeAdapters;
