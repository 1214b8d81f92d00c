export { openRecordStore, type RecordFormat, type RecordStore } from './record-store';
