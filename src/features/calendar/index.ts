export { CalendarScreen } from './components/calendar-screen';
