export { NowPlayingScreen as default } from '../../../screens/now-playing/now-playing-screen';
