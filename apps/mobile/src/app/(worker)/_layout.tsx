export { WorkerLayout as default } from '../../navigation/worker-layout';

export const unstable_settings = { anchor: '(tabs)' };
