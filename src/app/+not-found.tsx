export { BackToPlayers as default } from '../screens/recovery/recovery';
