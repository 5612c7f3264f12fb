import type { FileService } from '../../../src/services/device/FileService';
import type { PreviewScenario } from './previewScenario';

function pickFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Creates files as blob URLs. The blob of a PDF holds its HTML source. */
export function createPreviewFileService(outcome: PreviewScenario['files']): FileService {
  return {
    async createPdfFile({ name, html }) {
      if (outcome === 'failed') return { kind: 'failed' };
      const uri = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
      return { kind: 'created', file: { uri, name, mimeType: 'application/pdf' } };
    },
    async createTextFile({ name, mimeType, text }) {
      if (outcome === 'failed') return { kind: 'failed' };
      const uri = URL.createObjectURL(new Blob([text], { type: mimeType }));
      return { kind: 'created', file: { uri, name, mimeType } };
    },
    async pickTextFile(maxSizeBytes) {
      if (outcome === 'failed') return { kind: 'failed' };
      const file = await pickFile();
      if (file === null) return { kind: 'cancelled' };
      if (file.size > maxSizeBytes) return { kind: 'too_large' };
      return { kind: 'picked', text: await file.text() };
    },
    // The browser releases blob URLs when the page unloads.
    deleteStaleExports: async () => {},
  };
}
