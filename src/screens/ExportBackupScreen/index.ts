export {ExportBackupScreen} from './ExportBackupScreen';
