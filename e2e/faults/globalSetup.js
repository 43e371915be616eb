export { buildServer as default } from '../../dev/stack/server';
