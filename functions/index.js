export * from './declarations/core.js';
export * from './declarations/social.js';
export * from './declarations/wall.js';
export * from './declarations/account.js';
export * from './declarations/clock.js';
