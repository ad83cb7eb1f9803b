export { AppStack as default } from '../../navigation/app-stack';

export const unstable_settings = { anchor: 'welcome' };
