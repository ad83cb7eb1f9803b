export { ClientEvaluationsScreen as default } from '../../../features/evaluations/staff/client-evaluations-screen';
