export { EditBranchScreen as default } from '../../../../../features/administration/branches/branch-editor-screens';
