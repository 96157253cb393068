export { acceptRequest, cancelRequest, declineRequest } from './answers';
export { block, listBlocks, unblock } from './blocks';
export { createPackCode, getPackCode, lookUpPackCode, revokePackCode } from './codes';
export { removePackmate } from './links';
export { getPackSummary, listPack, listRequests } from './lists';
export { sendRequest } from './requests';
