export { PlaylistEditorScreen as default } from '../../../screens/playlist-editor/playlist-editor-screen';
