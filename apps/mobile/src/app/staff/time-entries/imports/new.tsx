export { NewTimeEntryImportScreen as default } from '../../../../features/time-entry-imports/staff/new-time-entry-import-screen';
