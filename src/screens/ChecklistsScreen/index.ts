export {ChecklistsScreen} from './ChecklistsScreen';
