import { createElement } from 'react';

import type { PickedDocument, Services } from '@/services/services';
import { useSettings } from '@/store/settings';

import { createCessnaScales } from '../fake-scales';
import { FakeScaleLink } from '../FakeScaleLink';
import { addSampleData } from './add-sample-data';
import { openBrowserFileStorage } from './browser-file-storage';
import { databaseStore, fileStore, waitUntilStored } from './browser-store';
import { DatePicker } from './date-picker';
import { setFontScale } from './font-scale';
import { openBrowserDatabase, storeDatabaseFile } from './open-browser-database';
import { PdfViewer, renderPdfPages } from './pdf-viewer';
import type { PreviewHandle } from './preview-handle';

const renderPdf: Services['renderPdf'] = async (document) => {
  const response = await fetch('/print', { method: 'POST', body: JSON.stringify(document) });
  if (!response.ok) throw new Error(await response.text());
  return URL.createObjectURL(await response.blob());
};

function pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), name: file.name, size: file.size } : null);
    };
    input.click();
  });
}

function downloadFile(uri: string, name: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

async function resetInstallation(): Promise<void> {
  await Promise.all([databaseStore.clear(), fileStore.clear()]);
  localStorage.clear();
  location.assign('/');
}

export async function createPreview(): Promise<PreviewHandle> {
  const [sqliteClient, files] = await Promise.all([
    openBrowserDatabase(),
    openBrowserFileStorage(),
  ]);
  const scaleLink = new FakeScaleLink(createCessnaScales());

  const preview: PreviewHandle = {
    sqliteClient,
    files,
    scaleLink,
    sharedFiles: [],

    resetInstallation,
    waitUntilStored,
    storeDatabaseFile,
    setAppearance: (appearance) => useSettings.setState({ appearance }),
    setFontScale,
    renderPdfPages,
    addSampleData: (reportCount) => addSampleData(sqliteClient, reportCount),
    services: {
      openDatabase: async () => sqliteClient.asSqliteDatabase(),
      keyValueStorage: {
        getItem: async (key) => localStorage.getItem(key),
        setItem: async (key, value) => localStorage.setItem(key, value),
      },
      files,
      scaleLink,
      createId: () => crypto.randomUUID(),
      renderPdf,
      printPdf: async (uri) => {
        window.open(files.refreshUri(uri));
      },
      shareFile: async (uri) => {
        const file = files.readUri(uri);
        preview.sharedFiles.push(file);
        downloadFile(files.refreshUri(uri), file.name);
      },
      pickDocument,
      openSystemSettings: async () => undefined,
      PdfViewer: (props) =>
        createElement(PdfViewer, { ...props, uri: files.refreshUri(props.uri) }),
      DatePicker,
    },
  };
  return preview;
}
