import Constants from 'expo-constants';
import { z } from 'zod';

const extraSchema = z.object({
  apiUrl: z.string().transform(url => url.replace(/\/+$/, '')),
  hasGoogleMapsKey: z.boolean().default(false),
  sentryDsn: z.string().optional(),
});

export interface AppConfig extends z.infer<typeof extraSchema> {
  version: string;
}

export function getAppConfig(): AppConfig {
  return {
    ...extraSchema.parse(Constants.expoConfig?.extra),
    version: Constants.expoConfig?.version ?? '',
  };
}
