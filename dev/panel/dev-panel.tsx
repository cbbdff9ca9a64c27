import type { ReactElement } from 'react';

import type { PreviewHandle } from '../preview/preview-handle';
import { SampleDataControls } from './sample-data-controls';
import { ScaleControls } from './scale-controls';

export function DevPanel({ preview }: { preview: PreviewHandle }): ReactElement {
  return (
    <>
      <h1>Preview controls</h1>
      <section>
        <h2>Scales</h2>
        <ScaleControls link={preview.scaleLink} />
      </section>
      <section>
        <h2>Sample data</h2>
        <SampleDataControls preview={preview} />
      </section>
      <section>
        <h2>Phone</h2>
        <label>
          <input
            type="checkbox"
            onChange={(event) =>
              preview.files.setAvailableBytes(event.target.checked ? 0 : undefined)
            }
          />
          Storage full
        </label>
        <button type="button" onClick={() => void preview.resetInstallation()}>
          Reset to a fresh install
        </button>
      </section>
    </>
  );
}
