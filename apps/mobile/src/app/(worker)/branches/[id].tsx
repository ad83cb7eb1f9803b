export { BranchScreen as default } from '../../../features/branches/branch-screen';
