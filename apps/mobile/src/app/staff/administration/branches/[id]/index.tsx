export { ManagedBranchScreen as default } from '../../../../../features/administration/branches/managed-branch-screen';
