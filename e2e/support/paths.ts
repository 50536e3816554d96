import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/backend/paths';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/.output');
export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
