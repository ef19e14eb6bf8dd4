export { PlaylistDetailScreen as default } from '../../../screens/playlist-detail/playlist-detail-screen';
