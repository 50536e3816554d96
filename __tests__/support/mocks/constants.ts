import { expo } from '@/app.json';

export function createConstantsMock(apiUrl: string) {
  return {
    __esModule: true,
    default: {
      expoConfig: { ...expo, extra: { apiUrl, hasGoogleMapsKey: true } },
    },
  };
}

export default createConstantsMock('https://api.trapward.test').default;
