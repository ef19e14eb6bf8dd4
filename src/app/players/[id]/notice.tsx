export { NoticeScreen as default } from '../../../screens/notice/notice-screen';
