export { getBadges, getHome } from './home';
