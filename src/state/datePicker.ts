export { DatePicker } from '../platform/DatePicker';
