import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { Root } from '@/root';

import { createPreview } from './preview/create-preview';
import { PhoneFrame } from './preview/phone-frame';
import { PREVIEW_READY_EVENT } from './preview/preview-handle';
import { applyScenario } from './preview/scenario';

const MIN_FRAMED_WINDOW_WIDTH = 760;

async function startApp(): Promise<void> {
  const preview = await createPreview();
  if (window.aplombScenario) await applyScenario(preview, window.aplombScenario);
  window.aplomb = preview;
  window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));
  registerRootComponent(() => <Root services={preview.services} />);
}

// A wide window shows the frame and the panel, and the frame loads this entry point again.
if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) registerRootComponent(PhoneFrame);
else void startApp();
