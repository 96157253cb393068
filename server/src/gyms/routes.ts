export { addGym } from './add';
export { checkIn, checkOut, getCheckIn, setCheckInStatus } from './checkIns';
export { addFavorite, listFavorites, removeFavorite } from './favorites';
export { listGymMembers } from './roster';
export { searchGyms } from './search';
export { getGym } from './view';
