export { AlertService } from './alert-service';
export { AlertPrompts } from './components/alert-prompts';
export { AlertsContext } from './hooks';
