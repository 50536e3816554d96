export * from './dimensions';
export * from './palette';
export * from './typography';
