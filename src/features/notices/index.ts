export { NoticeBell } from './components/notice-bell';
export { NotificationsScreen } from './components/notifications-screen';
export { NoticesContext } from './hooks';
export { NoticeService } from './notice-service';
