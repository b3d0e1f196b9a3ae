export {ChecklistRunScreen} from './ChecklistRunScreen';
