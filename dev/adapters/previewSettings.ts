/** Set this `localStorage` key to `requestable` or `denied` to preview those push permissions. */
export const PERMISSION_KEY = 'trapward-development:push-permission';
