import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import {useMemo, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {ActivityIndicator, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {type Choice, ChoiceChips} from '@/components/ChoiceChips';
import {Screen} from '@/components/Screen';
import type {PrintContent} from '@/database/printContent';
import {getDefaultPaper, type Paper} from '@/features/printing/paper';
import {
  createPrintDocument,
  type PrintLayout,
} from '@/features/printing/printDocument';
import {useToday} from '@/hooks/useClockValue';
import {usePalette} from '@/hooks/usePalette';
import {useServices} from '@/hooks/useServices';
import {useUnitSystem} from '@/hooks/useUnitSystem';
import {formatCount} from '@/models/displayText';

import {usePdfFile} from '../usePdfFile';

const PAPER_CHOICES: Choice<Paper>[] = [
  {value: 'A4', label: 'A4'},
  {value: 'Letter', label: 'Letter'},
];

interface DocumentPreviewProps {
  content: PrintContent;
  layout: PrintLayout;
}

export function DocumentPreview({content, layout}: DocumentPreviewProps) {
  const {printer, sharing, views} = useServices();
  const {showBoundary} = useErrorBoundary();
  const {unitSystem} = useUnitSystem();
  const palette = usePalette();
  const day = useToday();
  const [paper, setPaper] = useState(getDefaultPaper(unitSystem));
  const printDocument = useMemo(
    () => createPrintDocument(content, {layout, paper, day}),
    [content, layout, paper, day],
  );
  const {title, pageCount} = printDocument;
  const path = usePdfFile(printDocument);

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Share PDF"
        variant="secondary"
        icon={Share}
        disabled={path === null}
        onPress={() => path && sharing.shareFile(path)}
        className="min-w-40 grow"
      />
      <Button
        label="Print"
        icon={Printer}
        disabled={path === null}
        onPress={() => path && printer.printPdf(path, title)}
        className="min-w-40 grow"
      />
    </View>
  );
  return (
    <Screen title="Print preview" isScrollable={false} footer={footer}>
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-5 pb-3">
        <ChoiceChips<Paper>
          label="Paper size"
          choices={PAPER_CHOICES}
          value={paper}
          onChange={setPaper}
        />
        <AppText className="text-detail text-muted">
          {formatCount(pageCount, 'page')}
        </AppText>
        {/* The print library always presets two-sided printing. */}
        {layout === 'labels' && pageCount > 1 && (
          <AppText className="w-full text-caption text-muted">
            Turn off Double-sided in the print options.
          </AppText>
        )}
      </View>
      <View className="flex-1 justify-center bg-band">
        {path === null ? (
          <ActivityIndicator
            aria-label="Preparing pages"
            color={palette.muted}
          />
        ) : (
          <views.PdfView path={path} onError={showBoundary} />
        )}
      </View>
    </Screen>
  );
}
