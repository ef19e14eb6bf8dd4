export { FindScreen as default } from '../screens/find/find-screen';
