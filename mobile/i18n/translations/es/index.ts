export { default as common } from './common.json';
export { default as entries } from './entries.json';
export { default as permissions } from './permissions.json';
export { default as scale } from './scale.json';
export { default as sessions } from './sessions.json';
export { default as settings } from './settings.json';
export { default as signIn } from './sign-in.json';
export { default as tags } from './tags.json';
