export {TasksScreen} from './TasksScreen';
