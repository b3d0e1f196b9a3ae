export {ExportHandoffScreen} from './ExportHandoffScreen';
