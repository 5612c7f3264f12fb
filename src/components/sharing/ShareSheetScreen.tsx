import type { ReactNode } from 'react';

import { createSheetFileContent } from '../../services/backup/sheetFile';
import { buildSheetDocument, buildSheetSummary } from '../../services/documents/sheetDocument';
import { listProducts } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { RecordFallback } from '../app/RecordFallback';
import { useFormatOptions } from '../app/useFormatOptions';
import { useRecord } from '../app/useRecords';
import { usePrecautions } from '../mix/usePrecautions';
import type { ScreenProps } from '../navigation/routes';
import { createSocialFormat, listDocumentFormats, ShareOptions } from './ShareOptions';

export function ShareSheetScreen({ route }: ScreenProps<'ShareSheet'>): ReactNode {
  const options = useFormatOptions();
  const { record: sheet, isLoading } = useRecord(useServices().sheets, route.params.sheetId);
  const matches = usePrecautions(listProducts(sheet?.lines ?? []));
  if (!sheet) return <RecordFallback noun="sheet" isLoading={isLoading} />;

  return (
    <ShareOptions
      formats={[
        ...listDocumentFormats(buildSheetDocument(sheet, matches, options), sheet.updatedAt),
        {
          title: 'Send to another Tankside',
          subtitle: 'A small file to import, with no retyping',
          icon: 'cellphone-arrow-down',
          content: createSheetFileContent(sheet),
        },
        createSocialFormat(buildSheetSummary(sheet, options)),
      ]}
    />
  );
}
