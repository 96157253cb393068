export { discover } from './discover';
export { getMember } from './memberProfile';
export { listSkips, skip, unskip } from './skips';
