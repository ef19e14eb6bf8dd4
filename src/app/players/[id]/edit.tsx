export { EditPlayerScreen as default } from '../../../screens/player-editor/player-editor-screen';
