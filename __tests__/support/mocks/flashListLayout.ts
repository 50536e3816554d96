// The viewport is tall enough for a list to render its first 50 rows.
const VIEWPORT = { x: 0, y: 0, width: 390, height: 5000 };
const ROW = { x: 0, y: 0, width: 390, height: 100 };

export const measureParentSize = () => VIEWPORT;
export const measureFirstChildLayout = () => VIEWPORT;
export const measureItemLayout = () => ROW;
