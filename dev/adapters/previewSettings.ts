/** Set this `localStorage` key to `requestable` or `denied` to preview those push permissions. */
export const PERMISSION_KEY = 'trapward-development:push-permission';

/** Set this `localStorage` key to a factor, such as `2`, to preview a phone's larger text size. */
export const TEXT_SCALE_KEY = 'trapward-development:text-scale';
