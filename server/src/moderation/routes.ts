export { moderateGym, moderateMember, resolveReport } from './decisions';
export { listDecisions, listReports } from './queue';
export { reportGym, reportMember } from './reports';
