export { TimeEntryImportScreen as default } from '../../../../features/time-entry-imports/staff/time-entry-import-screen';
