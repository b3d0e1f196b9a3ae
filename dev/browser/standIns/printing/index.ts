export {PdfView} from './PdfView';
export {printer} from './printer';
