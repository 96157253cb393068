export { requestCode, verifyCode } from './codes';
export { setPassword, signInWithPassword } from './passwords';
export { refreshTokens, signOut, signOutEverywhere } from './signIns';
