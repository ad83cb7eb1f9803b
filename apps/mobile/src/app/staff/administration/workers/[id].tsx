export { WorkerAccountScreen as default } from '../../../../features/administration/worker-account-screen';
