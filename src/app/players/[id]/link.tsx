export { WebLinkScreen as default } from '../../../screens/web-link/web-link-screen';
