import type { ReactNode } from 'react';

import { createSheetFileContent } from '../../services/backup/sheetFile';
import { buildSheetDocument, buildSheetSummary } from '../../services/documents/sheetDocument';
import { findCurrentPrecautions } from '../../services/mix/findCurrentPrecautions';
import { listProducts } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { RecordFallback } from '../app/RecordFallback';
import { useFormatOptions } from '../app/useFormatOptions';
import { useRecord } from '../app/useRecords';
import { useCatalog } from '../catalog/useCatalog';
import type { ScreenProps } from '../navigation/routes';
import { createSocialFormat, listDocumentFormats, ShareOptions } from './ShareOptions';

export function ShareSheetScreen({ route }: ScreenProps<'ShareSheet'>): ReactNode {
  const options = useFormatOptions();
  const catalog = useCatalog();
  const { record: sheet, isLoading } = useRecord(useServices().sheets, route.params.sheetId);
  if (!sheet) return <RecordFallback noun="sheet" isLoading={isLoading} />;

  const matches = findCurrentPrecautions(listProducts(sheet.lines), catalog);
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
