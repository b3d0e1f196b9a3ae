import {generatePDF} from 'react-native-html-to-pdf';
import RNPrint from 'react-native-print';
import {WebView} from 'react-native-webview';

import type {PdfViewProps, Printer} from '@/ports/printing';

import {convertPathToFileUrl} from './fileUrl';

export const printer: Printer = {
  async renderPdf(html, {width, height}) {
    // Without `fileName` the library picks a unique one in the system's temporary directory.
    const {filePath} = await generatePDF({
      html,
      width,
      height,
      padding: 0,
      bgColor: '#FFFFFF',
    });
    return filePath;
  },
  async printPdf(filePath, jobName) {
    await RNPrint.print({filePath, jobName});
  },
};

/** WKWebView shows a PDF with the system's paging, zoom and VoiceOver support. */
export function PdfView({path, onError}: PdfViewProps) {
  return (
    <WebView
      source={{uri: convertPathToFileUrl(path)}}
      originWhitelist={['file://*']}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      onError={event => onError(new Error(event.nativeEvent.description))}
      onContentProcessDidTerminate={() =>
        onError(new Error('The web content process terminated'))
      }
    />
  );
}
