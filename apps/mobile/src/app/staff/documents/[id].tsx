export { DocumentReviewScreen as default } from '../../../features/documents/staff/document-review-screen';
