import { expo } from '@/app.json';

export function createConstantsMock(apiUrl: string) {
  return {
    __esModule: true,
    default: {
      expoConfig: { ...expo, extra: { apiUrl, hasGoogleMapsKey: true } },
    },
  };
}
