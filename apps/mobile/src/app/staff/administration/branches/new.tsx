export { NewBranchScreen as default } from '../../../../features/administration/branches/branch-editor-screens';
